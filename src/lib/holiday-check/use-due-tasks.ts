import { countDaysBetween } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  type DueLimits,
  type DueStatus,
  getDueStatus,
  sortByUrgency,
} from '@/lib/maintenance/due-status';
import { useMaintenanceItems } from '@/lib/maintenance/use-maintenance';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

// Covers the weeks before a trip and the trip itself.
const HORIZON_DAYS = 60;

export interface DueTask extends DueLimits {
  title: string;
  status: DueStatus;
}

/** Returns the inspection and the maintenance items that are due soon, the most urgent first. */
export function useDueTasks(vehicle: Vehicle | null): DueTask[] {
  const { t } = useLocale();
  const today = useToday();
  const items = useMaintenanceItems(vehicle?.id ?? '').filter((item) => item.status !== 'done');
  const current = { date: today, mileageKm: vehicle?.highestMileageKm ?? 0 };
  const inspections = vehicle?.inspectionDue
    ? [{ title: t('holidayCheck.inspection'), dueDate: vehicle.inspectionDue, dueKm: null }]
    : [];
  return sortByUrgency([...inspections, ...items], current)
    .map((task) => ({ ...task, status: getDueStatus(task, current) }))
    .filter(
      ({ dueDate, status }) =>
        status.level !== 'later' ||
        (dueDate !== null && countDaysBetween(today, dueDate) <= HORIZON_DAYS),
    );
}
