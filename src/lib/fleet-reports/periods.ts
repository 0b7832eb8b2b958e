import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import { getYear, type MonthRange } from '@/lib/dates/calendar-month';
import type { Period } from '@/lib/dates/period';

const YEAR_COUNT = 5;

/** Both limits are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function listReportPeriods(today: CalendarDate): Period[] {
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => getYear(today) - index);
  return ['last12Months', 'allTime', ...years];
}

export function toDateRange({ firstMonth, lastMonth }: MonthRange): DateRange {
  return {
    startDate: `${firstMonth}-01`,
    endDate: toCalendarDate(lastDayOfMonth(parseISO(lastMonth))),
  };
}
