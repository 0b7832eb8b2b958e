import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_YEAR = 365;
export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** A day as YYYY-MM-DD. It has no time zone; parseISO reads it as local midnight. */
export type CalendarDate = string;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Negative if endDate is before startDate. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
