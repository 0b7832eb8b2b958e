import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { useLocale } from '@/lib/i18n/use-locale';
import { useTripLog, useTripTotals } from '@/lib/trips/queries';
import { sumDistances } from '@/lib/trips/totals';
import { filterByMonths, isFlagged } from '@/lib/trips/trip-log';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleLogRow({ vehicle, range }: { vehicle: Vehicle; range: MonthRange }) {
  const { t, formatMileage } = useLocale();
  const totals = useTripTotals(range, vehicle.id);
  const flaggedCount = filterByMonths(useTripLog(vehicle), range).filter(isFlagged).length;
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={getVehicleName(vehicle)}
      subtitle={vehicle.plate}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatMileage(sumDistances(totals))}</Text>
          {flaggedCount > 0 && (
            <Badge status="warning" label={t('trips.flags.count', { count: flaggedCount })} />
          )}
        </Column>
      }
      onPress={() => router.push({ pathname: '/fleet/trips', params: { vehicleId: vehicle.id } })}
    />
  );
}
