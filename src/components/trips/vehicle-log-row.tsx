import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import type { MonthRange } from '@/lib/dates/calendar-month';
import { useLocale } from '@/lib/i18n/use-locale';
import { useLogSummary } from '@/lib/trips/use-trips';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function VehicleLogRow({ vehicle, range }: { vehicle: Vehicle; range: MonthRange }) {
  const { t, formatMileage } = useLocale();
  const { distanceKm, flaggedCount } = useLogSummary(range, vehicle);
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={getVehicleName(vehicle)}
      subtitle={vehicle.plate}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatMileage(distanceKm)}</Text>
          {flaggedCount > 0 && (
            <Badge status="warning" label={t('trips.flags.count', { count: flaggedCount })} />
          )}
        </Column>
      }
      onPress={() => router.push({ pathname: '/fleet/trips', params: { vehicleId: vehicle.id } })}
    />
  );
}
