import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';
import type { DueStatus } from '@/lib/maintenance/due-status';
import { DUE_LEVEL_STATUSES, formatDueStatus } from '@/lib/maintenance/format-due';

export function DueBadge({ status }: { status: DueStatus }) {
  return (
    <Badge label={formatDueStatus(status, useLocale())} status={DUE_LEVEL_STATUSES[status.level]} />
  );
}
