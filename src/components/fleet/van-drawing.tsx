import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';

/** The picture of a fleet or a member without vehicles. */
export function VanDrawing() {
  return <VehicleThumbnail vehicle={{ bodyType: 'van', paintColor: 'white' }} width={220} />;
}
