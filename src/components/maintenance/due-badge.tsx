import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';
import type { DueStatus } from '@/lib/maintenance/due-status';
import { formatDueStatus } from '@/lib/maintenance/format-due';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';

export function DueBadge({ status }: { status: DueStatus }) {
  return (
    <Badge label={formatDueStatus(status, useLocale())} status={URGENCY_STATUSES[status.level]} />
  );
}
