import { ErrorNotice } from '@/components/ui/error-notice';
import { ErrorState } from '@/components/ui/error-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import type { DiaryCategory } from '@/lib/api/generated';
import { formatCostPerKm } from '@/lib/fleet-reports/cost-per-km';
import type { DateRange } from '@/lib/fleet-reports/periods';
import { useVehicleCosts } from '@/lib/fleet-reports/use-fleet-costs';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import { openVehicle } from '@/lib/vehicles/navigation';

interface VehicleCostListProps {
  range: DateRange;
  category: DiaryCategory | undefined;
}

export function VehicleCostList({ range, category }: VehicleCostListProps) {
  const locale = useLocale();
  const {
    data: rows,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = useVehicleCosts(range, category);
  if (!rows && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rows) return <Skeleton heights={[56, 56, 56]} />;

  return (
    <>
      <List>
        {rows.map((row) => (
          <ListRow
            key={row.id}
            leading={<VehicleThumbnail vehicle={row.vehicle} width={56} />}
            title={getVehicleName(row.vehicle)}
            titleAccessory={<Text variant="bodyStrong">{locale.formatMoney(row.costCents)}</Text>}
            subtitle={[row.vehicle.plate, formatCostPerKm(row, locale)].filter(Boolean).join(' · ')}
            onPress={() => openVehicle(row.id, 'diary')}
          />
        ))}
      </List>
      <ErrorNotice error={error} />
      {hasNextPage && (
        <ShowMoreButton loading={isFetchingNextPage} onPress={() => fetchNextPage()} />
      )}
    </>
  );
}
