import type { AuditPlan } from '@/lib/database/schema/fleet';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { type DueStatus, getDueStatus } from '@/lib/maintenance/due-status';

export function getAuditStatus(
  { nextDue }: Pick<AuditPlan, 'nextDue'>,
  today: CalendarDate,
): DueStatus {
  return getDueStatus({ dueDate: nextDue, dueKm: null }, { date: today, mileageKm: 0 });
}
