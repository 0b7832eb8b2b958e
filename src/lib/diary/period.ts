import { addCalendarMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Translate } from '@/lib/i18n/locale';

/** A month as YYYY-MM. */
export type CalendarMonth = string;

/** A number is a calendar year. */
export type Period = 'last12Months' | 'allTime' | number;

export interface MonthRange {
  firstMonth: CalendarMonth;
  lastMonth: CalendarMonth;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getYear(month: CalendarMonth): number {
  return Number(month.slice(0, 4));
}

export function subtractMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonth(addCalendarMonths(`${month}-01`, -monthCount));
}

export function getMonthRange(period: Period, today: CalendarDate): MonthRange {
  if (period === 'allTime') return { firstMonth: '1000-01', lastMonth: '9999-12' };
  const lastMonth = period === 'last12Months' ? getMonth(today) : `${period}-12`;
  return { firstMonth: subtractMonths(lastMonth, 11), lastMonth };
}

export function includesMonth(range: MonthRange, month: CalendarMonth): boolean {
  return range.firstMonth <= month && month <= range.lastMonth;
}

/** Returns a period that shows the newest entry. */
export function getDefaultPeriod(newestMonth: CalendarMonth, today: CalendarDate): Period {
  const recentMonths = getMonthRange('last12Months', today);
  return includesMonth(recentMonths, newestMonth) ? 'last12Months' : 'allTime';
}

export function listPeriods(monthsWithEntries: CalendarMonth[]): Period[] {
  const years = [...new Set(monthsWithEntries.map(getYear))].sort(
    (first, second) => second - first,
  );
  return ['last12Months', 'allTime', ...years];
}

export function formatPeriod(period: Period, t: Translate): string {
  return typeof period === 'number' ? String(period) : t(`diary.history.periods.${period}`);
}
