import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import type { Urgency } from '@/lib/vehicles/due-dates';

export const DUE_WINDOW_DAYS = 30;
export const DUE_WINDOW_KM = 1500;
/** Makes items that are due by date comparable with those due by mileage. */
const KM_PER_DAY = DUE_WINDOW_KM / DUE_WINDOW_DAYS;

export type DueLimits = Pick<MaintenanceItem, 'dueDate' | 'dueKm'>;

export interface DueStatus {
  level: Urgency;
  /** The limit that is reached first. */
  unit: 'days' | 'km';
  /** In that unit; negative if overdue. */
  remaining: number;
  estimatedDays: number;
}

/** current is the vehicle's mileage, dated today. */
export function getDueStatus({ dueDate, dueKm }: DueLimits, current: MileageReading): DueStatus {
  const remainingDays = dueDate === null ? Infinity : countDaysBetween(current.date, dueDate);
  const remainingKm = dueKm === null ? Infinity : dueKm - current.mileageKm;
  const estimatedDays = Math.min(remainingDays, remainingKm / KM_PER_DAY);
  const level = getDueLevel(estimatedDays);
  return estimatedDays === remainingDays
    ? { level, estimatedDays, unit: 'days', remaining: remainingDays }
    : { level, estimatedDays, unit: 'km', remaining: remainingKm };
}

/** A vehicle without a mileage counts as being at 0 km, so the remaining distance says nothing. */
export function isDistanceUnknown({ dueKm }: DueLimits, { unit, remaining }: DueStatus): boolean {
  return unit === 'km' && remaining === dueKm;
}

function getDueLevel(estimatedDays: number): Urgency {
  if (estimatedDays < 0) return 'overdue';
  return estimatedDays <= DUE_WINDOW_DAYS ? 'soon' : 'later';
}

export function sortByUrgency<Item extends DueLimits>(
  items: Item[],
  current: MileageReading,
): Item[] {
  return [...items].sort(
    (first, second) =>
      getDueStatus(first, current).estimatedDays - getDueStatus(second, current).estimatedDays,
  );
}
