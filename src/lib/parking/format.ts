import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Locale } from '@/lib/i18n/locale';

const KILOMETER_THRESHOLD_METERS = 10_000;

export function formatDistance(meters: number, { formatNumber, formatMileage }: Locale): string {
  if (meters >= KILOMETER_THRESHOLD_METERS) return formatMileage(meters / 1000);
  return `${formatNumber(meters)}\u00a0m`;
}

export function formatTimeParked(savedAt: string, currentTime: Date, { t }: Locale): string {
  const minutes = differenceInMinutes(currentTime, savedAt);
  if (minutes < 1) return t('parking.parked.now');
  if (minutes < minutesInHour) return t('parking.parked.minutes', { minutes });
  if (minutes < minutesInDay) {
    const hours = Math.floor(minutes / minutesInHour);
    return t('parking.parked.hours', { hours, minutes: minutes % minutesInHour });
  }
  return t('parking.parked.days', { count: Math.floor(minutes / minutesInDay) });
}
