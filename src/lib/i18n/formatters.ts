import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { type Language, LANGUAGE_TAGS } from './language';
import { roundHalfUp } from './round-half-up';

const DATE_LOCALES = { de, en: enGB };

const DATE_PATTERNS = {
  date: { de: 'dd.MM.yyyy', en: 'd MMM yyyy' },
  longDate: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy' },
  dateTime: { de: 'dd.MM.yyyy, HH:mm', en: 'd MMM yyyy, HH:mm' },
  dayMonth: { de: 'd. MMM', en: 'd MMM' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  shortMonthYear: { de: 'MM/yyyy', en: 'LLL yyyy' },
  month: { de: 'LLLL', en: 'LLLL' },
  shortMonth: { de: 'LLL', en: 'LLL' },
  monthInitial: { de: 'LLLLL', en: 'LLLLL' },
};

export interface Formatters {
  /** Shows exactly fractionDigits decimals. */
  formatNumber(value: number, fractionDigits?: number): string;
  formatMoney(cents: number, currency?: string): string;
  formatRoundedMoney(cents: number, currency?: string): string;
  formatMileage(kilometers: number): string;
  /** Takes a calendar date or an ISO timestamp, which is shown in the device's time zone. */
  formatDate(isoDate: string, style?: keyof typeof DATE_PATTERNS): string;
}

export function createFormatters(language: Language): Formatters {
  // Constructing an Intl.NumberFormat is slow in Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function getNumberFormat(fractionDigits: number, currency?: string): Intl.NumberFormat {
    const cacheKey = `${fractionDigits}:${currency}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(LANGUAGE_TAGS[language], {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat;
  }

  function formatValue(value: number, fractionDigits: number, currency?: string): string {
    return getNumberFormat(fractionDigits, currency).format(roundHalfUp(value, fractionDigits));
  }

  return {
    formatNumber: (value, fractionDigits = 0) => formatValue(value, fractionDigits),
    formatMoney: (cents, currency = 'EUR') => formatValue(cents / 100, 2, currency),
    formatRoundedMoney: (cents, currency = 'EUR') => formatValue(cents / 100, 0, currency),
    formatMileage: (kilometers) => `${formatValue(kilometers, 0)}\u00a0km`,
    formatDate: (isoDate, style = 'date') =>
      format(parseISO(isoDate), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] }),
  };
}
