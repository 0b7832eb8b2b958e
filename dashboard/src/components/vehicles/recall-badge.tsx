import type { VehicleRow } from '@/lib/api/generated';
import { Badge } from '~/components/ui/badge';
import { useLocale } from '~/lib/preferences';

export function RecallBadge({
  row: { vehicle, openRecalls, isRecallChecked },
}: {
  row: VehicleRow;
}) {
  const { t } = useLocale();
  if (vehicle.isSold) return null;
  if (openRecalls.some((recall) => recall.doNotDrive)) {
    return <Badge label={t('dashboard.recalls.doNotDrive')} status="danger" />;
  }
  if (openRecalls.length > 0) {
    return (
      <Badge label={t('fleet.home.openCount', { count: openRecalls.length })} status="warning" />
    );
  }
  if (!isRecallChecked) return <Badge label={t('dashboard.recalls.unchecked')} />;
  return <Badge label={t('dashboard.recalls.none')} status="success" />;
}
