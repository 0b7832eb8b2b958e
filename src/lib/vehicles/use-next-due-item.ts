import { getAuditStatus } from '@/lib/audits/audit-status';
import { useStoredAuditPlans } from '@/lib/audits/use-audits';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatTileLabel } from '@/lib/maintenance/format-due';
import { useDueItems } from '@/lib/maintenance/use-maintenance';

import { buildProfileDueItems, type DueItem, findNextDueItem } from './due-dates';
import type { Vehicle } from './use-vehicles';

export function useNextDueItem(vehicle: Vehicle): DueItem | undefined {
  const locale = useLocale();
  const today = useToday();
  const maintenanceItems = useDueItems(vehicle)
    .slice(0, 1)
    .map(({ item, status }) => ({
      label: formatTileLabel(item, status, locale),
      urgency: status.level,
      dueDate: addCalendarDays(today, status.estimatedDays),
    }));
  const auditItems = useStoredAuditPlans(vehicle.id).map((plan) => {
    const { level } = getAuditStatus(plan, today);
    const date = locale.formatDate(plan.nextDue, level === 'soon' ? 'dayMonth' : 'shortMonthYear');
    const label = locale.t(level === 'overdue' ? 'audits.due.tileOverdue' : 'audits.due.tileDate', {
      date,
    });
    return { label, urgency: level, dueDate: plan.nextDue };
  });
  return findNextDueItem([
    ...buildProfileDueItems(vehicle, today, locale),
    ...maintenanceItems,
    ...auditItems,
  ]);
}
