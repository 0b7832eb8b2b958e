import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, DAYS_PER_YEAR, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';
import type { Status } from '@/theme/colors';

import type { Vehicle } from './use-vehicles';

const INSURANCE_WARNING_DAYS = 30;
const URGENCY_ORDER = ['overdue', 'soon', 'later'] as const;

export type Urgency = (typeof URGENCY_ORDER)[number];

export const URGENCY_STATUSES: Record<Urgency, Status> = {
  overdue: 'danger',
  soon: 'warning',
  later: 'neutral',
};

export interface DueItem {
  kind: 'inspection' | 'insurance' | 'maintenance' | 'audit';
  title: string;
  dueText: string;
  /** A short form of title and dueText, for a badge. */
  label: string;
  urgency: Urgency;
  /** An estimate for an item that is due at a mileage. */
  dueDate: CalendarDate;
}

export function getInspectionUrgency(dueDate: CalendarDate, today: CalendarDate): Urgency {
  if (isSameMonth(parseISO(dueDate), parseISO(today))) return 'soon';
  return dueDate < today ? 'overdue' : 'later';
}

/** For example "1 Mar", or "Mar 2029" if remainingDays is a year or more. */
export function formatShortDueDate(
  dueDate: CalendarDate,
  remainingDays: number,
  { formatDate }: Locale,
): string {
  return formatDate(dueDate, remainingDays < DAYS_PER_YEAR ? 'dayMonth' : 'shortMonthYear');
}

function buildInspectionItem(dueDate: CalendarDate, today: CalendarDate, locale: Locale): DueItem {
  const { t, formatDate } = locale;
  const urgency = getInspectionUrgency(dueDate, today);
  return {
    kind: 'inspection',
    title: t('garage.upcoming.inspection'),
    dueText: formatDate(dueDate, 'monthYear'),
    label: t(`garage.inspectionDue.${urgency}`, { date: formatDate(dueDate, 'shortMonthYear') }),
    urgency,
    dueDate,
  };
}

function getInsuranceUrgency(remainingDays: number): Urgency {
  if (remainingDays < 0) return 'overdue';
  return remainingDays <= INSURANCE_WARNING_DAYS ? 'soon' : 'later';
}

function buildInsuranceItem(dueDate: CalendarDate, today: CalendarDate, locale: Locale): DueItem {
  const { t, formatDate } = locale;
  const remainingDays = countDaysBetween(today, dueDate);
  const date = formatShortDueDate(dueDate, remainingDays, locale);
  return {
    kind: 'insurance',
    title: t('garage.upcoming.insurance'),
    dueText: formatDate(dueDate),
    label: t(remainingDays < 0 ? 'garage.insuranceOverdue' : 'garage.insuranceDue', { date }),
    urgency: getInsuranceUrgency(remainingDays),
    dueDate,
  };
}

export function buildProfileDueItems(
  { inspectionDue, insuranceDue }: Pick<Vehicle, 'inspectionDue' | 'insuranceDue'>,
  today: CalendarDate,
  locale: Locale,
): DueItem[] {
  const items: DueItem[] = [];
  if (inspectionDue) items.push(buildInspectionItem(inspectionDue, today, locale));
  if (insuranceDue) items.push(buildInsuranceItem(insuranceDue, today, locale));
  return items;
}

/** Sorts by urgency, then by dueDate. */
export function sortDueItems(items: DueItem[]): DueItem[] {
  return [...items].sort(
    (first, second) =>
      URGENCY_ORDER.indexOf(first.urgency) - URGENCY_ORDER.indexOf(second.urgency) ||
      first.dueDate.localeCompare(second.dueDate),
  );
}
