import type { VehicleLabel } from '@/lib/api/generated';
import { getModelName } from '@/lib/vehicles/names';
import { VehicleDrawing } from '~/components/artwork/vehicle-drawing';
import { TextPair } from '~/components/ui/text-pair';

export function VehicleCell({ vehicle }: { vehicle: VehicleLabel }) {
  return (
    <span className="row">
      <VehicleDrawing vehicle={vehicle} />
      <TextPair
        title={getModelName({ ...vehicle, engine: null })}
        subtitle={[vehicle.nickname, vehicle.year].filter(Boolean).join(' · ')}
      />
    </span>
  );
}
