import { formatISO } from 'date-fns/formatISO';

/** A day as YYYY-MM-DD. It has no time zone; parseISO reads it as local midnight. */
export type CalendarDate = string;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}
