import { MONTH_NUMBERS } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

export function formatQuantity(locale: Locale, value: number, unit: string, fractionDigits = 0) {
  return `${locale.formatNumber(value, fractionDigits)}\u00a0${unit}`;
}

/** Shows a difference with its sign, unless it rounds to zero. */
export function formatDifference(locale: Locale, value: number, unit: string, fractionDigits = 0) {
  const roundedValue = Number(value.toFixed(fractionDigits));
  const magnitude = formatQuantity(locale, Math.abs(roundedValue), unit, fractionDigits);
  if (roundedValue === 0) return magnitude;
  return `${roundedValue > 0 ? '+' : '−'}${magnitude}`;
}

export function buildMonthOptions({ formatDate }: Locale) {
  return MONTH_NUMBERS.map((month) => ({
    value: month,
    label: formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month'),
  }));
}
