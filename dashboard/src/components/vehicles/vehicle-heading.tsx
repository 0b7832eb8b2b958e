import type { VehicleLabel } from '@/lib/api/generated';
import { NumberPlate } from '~/components/artwork/number-plate';

import { VehicleCell } from './vehicle-cell';

export function VehicleHeading({ vehicle }: { vehicle: VehicleLabel }) {
  return (
    <div className="vehicle-heading row">
      <VehicleCell vehicle={vehicle} />
      {vehicle.plate && <NumberPlate plate={vehicle.plate} />}
    </div>
  );
}
