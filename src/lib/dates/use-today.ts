import { type CalendarDate, toCalendarDate } from './calendar-date';
import { useCurrentTime } from './use-current-time';

const REFRESH_INTERVAL_MS = 60_000;

/** Unlike getToday in a compiled component, this follows midnight. */
export function useToday(): CalendarDate {
  return toCalendarDate(useCurrentTime(REFRESH_INTERVAL_MS));
}
