import { type CalendarDate, countDaysBetween } from '@/lib/dates/calendar-date';
import { MAX_PLAUSIBLE_INCREASE_KM } from '@/lib/vehicles/mileage-update';

const MAX_PLAUSIBLE_KM_PER_DAY = 150;

export interface MileageReading {
  date: CalendarDate;
  mileageKm: number;
}

export interface KnownReadings {
  /** The nearest other entry on or before the new reading's date. */
  previous?: MileageReading;
  /** The nearest other entry after the new reading's date. */
  next?: MileageReading;
  /** The vehicle's mileage, dated today. */
  current?: MileageReading;
}

export interface MileageWarning {
  kind: 'belowPrevious' | 'aboveNext' | 'belowCurrent' | 'aboveCurrent';
  mileageKm: number;
  knownReading: MileageReading;
}

export function findMileageWarning(
  { date, mileageKm }: MileageReading,
  { previous, next, current }: KnownReadings,
): MileageWarning | null {
  if (previous && mileageKm < previous.mileageKm) {
    return { kind: 'belowPrevious', mileageKm, knownReading: previous };
  }
  if (next && mileageKm > next.mileageKm) {
    return { kind: 'aboveNext', mileageKm, knownReading: next };
  }
  if (!current || (previous && next)) return null;

  if (mileageKm > current.mileageKm + MAX_PLAUSIBLE_INCREASE_KM) {
    return { kind: 'aboveCurrent', mileageKm, knownReading: current };
  }
  const elapsedDays = countDaysBetween(date, current.date);
  const maxDrivenSinceKm =
    elapsedDays > 0 ? MAX_PLAUSIBLE_INCREASE_KM + elapsedDays * MAX_PLAUSIBLE_KM_PER_DAY : 0;
  if (mileageKm < current.mileageKm - maxDrivenSinceKm) {
    return { kind: 'belowCurrent', mileageKm, knownReading: current };
  }
  return null;
}
