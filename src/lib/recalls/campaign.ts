import type { Recall } from '@/lib/api/generated';
import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

const MAX_NEW_RECALL_AGE_DAYS = 90;

export const RECALL_SOURCES = ['de', 'us'] as const;

/** Moves do-not-drive campaigns to the top and otherwise keeps the order. */
export function sortRecallsByUrgency(recalls: Recall[]): Recall[] {
  return [
    ...recalls.filter((recall) => recall.doNotDrive),
    ...recalls.filter((recall) => !recall.doNotDrive),
  ];
}

/** Omits NHTSA's opening sentence, which only lists the models. */
export function shortenSummary(summary: string): string {
  return summary.replace(/^.*? is recalling .*?\. (?=[A-Z])/, '');
}

export function getPublicationDate(recall: Recall): CalendarDate | null {
  return recall.hasPlaceholderDate ? null : recall.date;
}

export function isNewRecall({ date }: Recall, today: CalendarDate): boolean {
  if (!date) return false;
  return countDaysBetween(date, today) <= MAX_NEW_RECALL_AGE_DAYS;
}

type PeriodBound = string | number | null | undefined;

function formatPeriod(start: PeriodBound, end: PeriodBound, { t }: Locale): string | null {
  if (start && end) return start === end ? String(start) : `${start}–${end}`;
  if (start) return t('recalls.periodFrom', { start });
  return end ? t('recalls.periodUntil', { end }) : null;
}

/** Shows exact days where the source states them. */
export function formatProductionPeriod(recall: Recall, locale: Locale): string | null {
  const { productionStartDate: startDate, productionEndDate: endDate } = recall;
  return formatPeriod(
    startDate ? locale.formatDate(startDate) : recall.productionStartYear,
    endDate ? locale.formatDate(endDate) : recall.productionEndYear,
    locale,
  );
}

/** Returns a line such as "Built 2016–2018 · Ref. 7149". */
export function formatRecallScope(recall: Recall, locale: Locale): string {
  const { t } = locale;
  const period = formatPeriod(recall.productionStartYear, recall.productionEndYear, locale);
  return [
    period && t('recalls.built', { period }),
    recall.modelYear && t('recalls.modelYear', { year: recall.modelYear }),
    t('recalls.reference', { id: recall.campaignId }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the digits to dial, or null if hotline is a sentence without a number. */
export function parsePhoneNumber(hotline: string): string | null {
  const compactText = hotline.replace(/(\+\d+) ?\(0\)/, '$1').replace(/[ )-]/g, '');
  // A slash after the area code is part of the number; a later one starts a second number.
  return /[+0]\d{2,5}\/?\d{4,}/.exec(compactText)?.[0].replace('/', '') ?? null;
}
