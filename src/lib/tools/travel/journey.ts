import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

export interface Journey {
  outboundDate: CalendarDate;
  /** Null for a one-way journey. */
  returnDate: CalendarDate | null;
}

/** Counts both the first and the last day. */
export function countJourneyDays({ outboundDate, returnDate }: Journey): number {
  return countDaysBetween(outboundDate, returnDate ?? outboundDate) + 1;
}

/** The newest annual vignette that is valid on date; Austria and Switzerland share the rule. */
export function getAnnualVignette(date: CalendarDate) {
  const calendarYear = parseISO(date).getFullYear();
  const year = date >= `${calendarYear}-12-01` ? calendarYear + 1 : calendarYear;
  return { year, firstDay: `${year - 1}-12-01`, lastDay: `${year + 1}-01-31` };
}

export function formatVignettePeriod(
  { firstDay, lastDay }: { firstDay: CalendarDate; lastDay: CalendarDate },
  { formatDate }: Locale,
): string {
  if (firstDay === lastDay) return formatDate(firstDay);
  return `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
