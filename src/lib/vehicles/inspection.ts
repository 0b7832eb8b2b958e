import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { type CalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';

// The cycle starts in each year that is divisible by 6.
const STICKER_COLOR_NAMES = ['brown', 'pink', 'green', 'orange', 'blue', 'yellow'] as const;

export function getStickerColorName(dueYear: number): (typeof STICKER_COLOR_NAMES)[number] {
  return STICKER_COLOR_NAMES[dueYear % STICKER_COLOR_NAMES.length]!;
}

/** An inspection is due on the last day of its month (1 to 12). */
export function getInspectionDueDate(year: number, month: number): CalendarDate {
  return toCalendarDate(lastDayOfMonth(new Date(year, month - 1)));
}
