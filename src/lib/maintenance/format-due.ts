import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { DAYS_PER_YEAR } from '@/lib/dates/calendar-date';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import type { Locale } from '@/lib/i18n/locale';
import { formatShortDueDate } from '@/lib/vehicles/due-dates';

import { type DueLimits, type DueStatus, getDueStatus, isDistanceUnknown } from './due-status';

const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_DAYS_SHOWN = 60;
const MAX_MONTHS_SHOWN = 23;

/** For example "1 Mar 2027 or 90,000 km". */
export function formatDueLimits({ dueDate, dueKm }: DueLimits, locale: Locale): string {
  const date = dueDate === null ? '' : locale.formatDate(dueDate);
  if (dueKm === null) return date;
  const key = date ? 'maintenance.due.dateOrMileage' : 'maintenance.due.atMileage';
  return locale.t(key, { date, mileage: locale.formatMileage(dueKm) });
}

/** For example "Overdue", "In 12 days" or "In 800 km". */
export function formatDueStatus(
  { unit, remaining }: DueStatus,
  { t, formatMileage }: Locale,
): string {
  if (remaining < 0) return t('maintenance.due.overdue');
  if (remaining === 0) return t('maintenance.due.now');
  if (unit === 'km') return t('maintenance.due.inDistance', { distance: formatMileage(remaining) });
  if (remaining <= MAX_DAYS_SHOWN) return t('maintenance.due.inDays', { count: remaining });

  const months = Math.round(remaining / DAYS_PER_MONTH);
  if (months <= MAX_MONTHS_SHOWN) return t('maintenance.due.inMonths', { months });
  return t('maintenance.due.inYears', { years: Math.round(months / 12) });
}

/** The date or mileage that is reached first, or "Due now" once it has been. */
export function formatDeadline(item: DueLimits, current: MileageReading, locale: Locale): string {
  const { unit, remaining } = getDueStatus(item, current);
  if (remaining <= 0) return locale.t('maintenance.due.now');
  const limit =
    unit === 'days' && item.dueDate
      ? locale.formatDate(item.dueDate)
      : locale.formatMileage(current.mileageKm + remaining);
  return locale.t('maintenance.due.byLimit', { limit });
}

export function formatCompletion(
  { completedDate, completedKm }: MaintenanceItem,
  locale: Locale,
): string {
  return [
    completedDate && locale.formatDate(completedDate),
    completedKm !== null && locale.formatMileage(completedKm),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** For the garage tile, for example "Oil change overdue" or "Oil change 1 Mar". */
export function formatTileLabel(
  item: DueLimits & { title: string },
  status: DueStatus,
  locale: Locale,
): string {
  const { title, dueDate } = item;
  const { unit, remaining } = status;
  const { t, formatMileage } = locale;
  if (remaining < 0) return t('maintenance.tile.overdue', { title });
  if (remaining === 0) return t('maintenance.tile.due', { title });
  if (unit === 'days' && dueDate) {
    return `${title} ${formatShortDueDate(dueDate, remaining, locale)}`;
  }
  const key = isDistanceUnknown(item, status) ? 'atMileage' : 'inDistance';
  return t(`maintenance.tile.${key}`, { title, distance: formatMileage(remaining) });
}
