import { getAuditStatus } from '@/lib/audits/audit-status';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { formatDueStatus } from '@/lib/maintenance/format-due';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { useLocale } from '~/lib/preferences';

import { Badge } from './badge';

export function DueBadge({ dueDate }: { dueDate: CalendarDate }) {
  const locale = useLocale();
  const status = getAuditStatus({ nextDue: dueDate }, useToday());
  return <Badge label={formatDueStatus(status, locale)} status={URGENCY_STATUSES[status.level]} />;
}
