import type { VehicleLabel } from '@/lib/api/generated';
import { getVehicleName } from '@/lib/vehicles/names';
import { NumberPlate } from '~/components/artwork/number-plate';
import { TextPair } from '~/components/ui/text-pair';

/** The number plate, or else the name. */
export function VehicleTag({ vehicle }: { vehicle: VehicleLabel }) {
  if (vehicle.plate) return <NumberPlate plate={vehicle.plate} />;
  return <TextPair title={getVehicleName(vehicle)} />;
}
