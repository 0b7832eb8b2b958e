import type { AuditPlan } from '@/lib/database/schema/fleet';
import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { DUE_WINDOW_DAYS, type DueStatus, getDueStatus } from '@/lib/maintenance/due-status';

export function getAuditStatus(
  { nextDue }: Pick<AuditPlan, 'nextDue'>,
  today: CalendarDate,
): DueStatus {
  return getDueStatus({ dueDate: nextDue, dueKm: null }, { date: today, mileageKm: 0 });
}

export function countDueAudits(plans: Pick<AuditPlan, 'nextDue'>[], today: CalendarDate) {
  const lastSoonDate = addCalendarDays(today, DUE_WINDOW_DAYS);
  return {
    overdueCount: plans.filter(({ nextDue }) => nextDue < today).length,
    soonCount: plans.filter(({ nextDue }) => nextDue >= today && nextDue <= lastSoonDate).length,
  };
}
