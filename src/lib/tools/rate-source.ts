import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Locale, TranslationKey } from '@/lib/i18n/locale';

/** The day on which the German statutes behind the rate tables were read. */
export const STATUTES_CHECKED_ON = '2027-01-02';

/** The origin of a rate table. A formula has neither a period nor a check date. */
export interface RateSource {
  basisKey: TranslationKey;
  /** Both days are inclusive. */
  period?: { from: CalendarDate; until: CalendarDate };
  /** The year of the latest rates, if period ends in a later one. */
  tariffYear?: string;
  /** For a rule that has no end date. */
  checkedOn?: CalendarDate;
  /** The rates are projected, not published. */
  isExpected?: boolean;
}

export function describeValidity({ period, checkedOn }: RateSource, { t, formatDate }: Locale) {
  if (period) {
    const { from, until } = period;
    return t('tools.validity.period', { from: formatDate(from), until: formatDate(until) });
  }
  if (checkedOn) return t('tools.validity.checkedOn', { date: formatDate(checkedOn) });
  return null;
}

/** Returns one label for each reason why the rates are not current, published ones on date. */
export function listRateCaveats(sources: RateSource[], date: CalendarDate, { t }: Locale) {
  const caveats = new Set<string>();
  for (const { period, tariffYear, isExpected } of sources) {
    if (isExpected) caveats.add(t('tools.validity.expected'));
    if (period && period.until < date) {
      caveats.add(t('tools.validity.expired', { year: tariffYear ?? period.until.slice(0, 4) }));
    }
  }
  return [...caveats];
}
