import { countDaysBetween } from '@/lib/dates/calendar-date';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';

import {
  type DueLimits,
  getDueStatus,
  sortByUrgency,
  DUE_WINDOW_DAYS,
  DUE_WINDOW_KM,
} from './due-status';

interface VisitProposal<Item> {
  items: Item[];
  laterItems: Item[];
}

function areDueTogether(first: DueLimits, second: DueLimits): boolean {
  const isCloseByDate =
    first.dueDate !== null &&
    second.dueDate !== null &&
    Math.abs(countDaysBetween(first.dueDate, second.dueDate)) <= DUE_WINDOW_DAYS;
  const isCloseByMileage =
    first.dueKm !== null &&
    second.dueKm !== null &&
    Math.abs(first.dueKm - second.dueKm) <= DUE_WINDOW_KM;
  return isCloseByDate || isCloseByMileage;
}

/**
 * Groups the most urgent item with those due close to it. No visit can be earlier than today, so
 * whatever is due soon joins it too, even if the most urgent item is long overdue.
 */
export function proposeWorkshopVisit<Item extends DueLimits>(
  openItems: Item[],
  current: MileageReading,
): VisitProposal<Item> {
  const sortedItems = sortByUrgency(openItems, current);
  const [mostUrgentItem] = sortedItems;
  if (!mostUrgentItem) return { items: [], laterItems: [] };

  const items = sortedItems.filter(
    (item) => areDueTogether(mostUrgentItem, item) || getDueStatus(item, current).level !== 'later',
  );
  return { items, laterItems: sortedItems.filter((item) => !items.includes(item)) };
}
