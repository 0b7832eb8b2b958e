import type { VehicleReference } from '@/lib/api/generated';
import { NumberPlate } from '~/components/artwork/number-plate';
import { Badge } from '~/components/ui/badge';
import { useLocale } from '~/lib/preferences';

const MAX_SHOWN_COUNT = 3;

export function PlateList({ vehicles }: { vehicles: VehicleReference[] }) {
  const { t } = useLocale();
  if (vehicles.length === 0) return <span className="muted">{t('fleet.members.noVehicle')}</span>;
  return (
    <div className="wrap">
      {vehicles
        .slice(0, MAX_SHOWN_COUNT)
        .map(({ id, name, plate }) =>
          plate ? <NumberPlate key={id} plate={plate} /> : <Badge key={id} label={name} />,
        )}
      {vehicles.length > MAX_SHOWN_COUNT && (
        <Badge label={`+${vehicles.length - MAX_SHOWN_COUNT}`} />
      )}
    </div>
  );
}
