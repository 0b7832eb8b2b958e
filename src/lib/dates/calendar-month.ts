import { addCalendarMonths, type CalendarDate } from './calendar-date';

/** A month as YYYY-MM. */
export type CalendarMonth = string;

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

export function includesMonth(range: MonthRange, month: CalendarMonth): boolean {
  return range.firstMonth <= month && month <= range.lastMonth;
}

/** The bounds are compared as text, so day 31 also ends a shorter month. */
export function getDateBounds({ firstMonth, lastMonth }: MonthRange) {
  return { firstDate: `${firstMonth}-01`, lastDate: `${lastMonth}-31` };
}
