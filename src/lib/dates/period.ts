import type { Translate } from '@/lib/i18n/locale';

import type { CalendarDate } from './calendar-date';
import {
  getMonth,
  getYear,
  includesMonth,
  subtractMonths,
  type CalendarMonth,
  type MonthRange,
} from './calendar-month';

/** A number is a calendar year. */
export type Period = 'last12Months' | 'allTime' | number;

export function getMonthRange(period: Period, today: CalendarDate): MonthRange {
  if (period === 'allTime') return { firstMonth: '1000-01', lastMonth: '9999-12' };
  const lastMonth = period === 'last12Months' ? getMonth(today) : `${period}-12`;
  return { firstMonth: subtractMonths(lastMonth, 11), lastMonth };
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
