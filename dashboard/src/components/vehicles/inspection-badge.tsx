import type { VehicleRow } from '@/lib/api/generated';
import { useToday } from '@/lib/dates/use-today';
import { getInspectionUrgency, URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { Badge } from '~/components/ui/badge';
import { useLocale } from '~/lib/preferences';

export function InspectionBadge({ row: { vehicle, inspectionDue } }: { row: VehicleRow }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  if (vehicle.isSold) return <Badge label={t('dashboard.vehicles.sold')} />;
  if (!inspectionDue) return null;

  const urgency = getInspectionUrgency(inspectionDue, today);
  const label =
    urgency === 'overdue'
      ? t('maintenance.due.overdue')
      : formatDate(inspectionDue, 'shortMonthYear');
  return <Badge label={label} status={URGENCY_STATUSES[urgency]} />;
}
