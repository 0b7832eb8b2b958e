import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { addCalendarMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import { MAX_MILEAGE_KM } from '@/lib/forms/field-schemas';

import type { DueLimits } from './due-status';

export type Recurrence = Pick<
  MaintenanceItem,
  'intervalMonths' | 'intervalKm' | 'hasFixedSchedule'
>;
type RecurringItem = Recurrence & Pick<MaintenanceItem, 'dueDate'>;

export function hasInterval({ intervalMonths, intervalKm }: Partial<Recurrence>): boolean {
  return !!intervalMonths || !!intervalKm;
}

export function calculateNextDueLimits(item: RecurringItem, completion: MileageReading): DueLimits {
  const { intervalKm } = item;
  return {
    dueDate: calculateNextDueDate(item, completion.date),
    dueKm: intervalKm === null ? null : Math.min(completion.mileageKm + intervalKm, MAX_MILEAGE_KM),
  };
}

function calculateNextDueDate(
  item: RecurringItem,
  completedDate: CalendarDate,
): CalendarDate | null {
  const { dueDate, intervalMonths, hasFixedSchedule } = item;
  if (intervalMonths === null) return null;
  if (!hasFixedSchedule || dueDate === null) {
    return addCalendarMonths(completedDate, intervalMonths);
  }

  let monthCount = intervalMonths;
  while (addCalendarMonths(dueDate, monthCount) <= completedDate) monthCount += intervalMonths;
  return addCalendarMonths(dueDate, monthCount);
}

/**
 * Increments the UUID's first group. Two devices that finish the same item offline thereby create
 * the same next item, not two.
 */
export function deriveNextItemId(itemId: string): string {
  const firstGroup = (parseInt(itemId.slice(0, 8), 16) + 1) % 2 ** 32;
  return firstGroup.toString(16).padStart(8, '0') + itemId.slice(8);
}
