import { getAuditStatus } from '@/lib/audits/audit-status';
import { useStoredAuditPlans } from '@/lib/audits/use-audits';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDueLimits, formatTileLabel } from '@/lib/maintenance/format-due';
import { useDueItems } from '@/lib/maintenance/use-maintenance';

import { buildProfileDueItems, type DueItem, sortDueItems } from './due-dates';
import type { Vehicle } from './use-vehicles';

/** The most urgent item comes first. */
export function useVehicleDueItems(vehicle: Vehicle): DueItem[] {
  const locale = useLocale();
  const today = useToday();
  const maintenanceItems = useDueItems(vehicle).map(({ item, status }): DueItem => ({
    kind: 'maintenance',
    title: item.title,
    dueText: formatDueLimits(item, locale),
    label: formatTileLabel(item, status, locale),
    urgency: status.level,
    dueDate: addCalendarDays(today, status.estimatedDays),
  }));
  const auditItems = useStoredAuditPlans(vehicle.id).map((plan): DueItem => {
    const { level } = getAuditStatus(plan, today);
    const date = locale.formatDate(plan.nextDue, level === 'soon' ? 'dayMonth' : 'shortMonthYear');
    const label = locale.t(level === 'overdue' ? 'audits.due.tileOverdue' : 'audits.due.tileDate', {
      date,
    });
    return {
      kind: 'audit',
      title: plan.title,
      dueText: locale.formatDate(plan.nextDue),
      label,
      urgency: level,
      dueDate: plan.nextDue,
    };
  });
  return sortDueItems([
    ...buildProfileDueItems(vehicle, today, locale),
    ...maintenanceItems,
    ...auditItems,
  ]);
}
