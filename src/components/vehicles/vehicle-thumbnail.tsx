import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';

interface VehicleThumbnailProps {
  vehicle: VehicleAppearance;
  width?: number;
}

/** The vehicle's drawing without a backdrop, for a row. */
export function VehicleThumbnail({ vehicle, width = 72 }: VehicleThumbnailProps) {
  const { drawingName, paint } = getVehicleArtwork(vehicle);
  return <VehicleDrawing name={drawingName} paintColor={paint} style={{ width }} />;
}
