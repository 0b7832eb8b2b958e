/** Schemas from a text field's content to its value, with translated messages. */
import { z } from 'zod';

import { getToday } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

import { parseDecimal } from './parse-decimal';

// The server enforces the same limits.
export const MAX_SHORT_TEXT_LENGTH = 100;
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_MILEAGE_KM = 2_000_000;
export const MAX_AMOUNT_EUROS = 10_000_000;

const YEAR_RANGE = { min: 1900, max: 2100 };

interface NumberRange {
  min: number;
  max: number;
  fractionDigits?: number;
}

export function createTextSchema({ t }: Locale, maxLength = MAX_SHORT_TEXT_LENGTH) {
  return z
    .string()
    .trim()
    .max(maxLength, t('forms.tooLong', { maxLength }))
    .refine((text) => !text.includes('\0'), t('forms.invalidCharacters'));
}

export function createRequiredTextSchema(locale: Locale, maxLength?: number) {
  return createTextSchema(locale, maxLength).min(1, locale.t('forms.required'));
}

export function createEmailSchema({ t }: Locale) {
  const error = t('forms.invalidEmail');
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, error }).max(254, error));
}

export function createNumberSchema(locale: Locale, { min, max, fractionDigits = 0 }: NumberRange) {
  const { t, formatNumber, language } = locale;
  const formatLimit = (limit: number) =>
    formatNumber(limit, Number.isInteger(limit) ? 0 : fractionDigits);
  const rangeError = t('forms.outOfRange', { min: formatLimit(min), max: formatLimit(max) });
  const syntaxError =
    fractionDigits === 0
      ? t('forms.invalidInteger')
      : t('forms.invalidDecimal', { count: fractionDigits });
  return z
    .string()
    .trim()
    .min(1, t('forms.required'))
    .transform((text) => parseDecimal(text, fractionDigits, language))
    .pipe(z.number(syntaxError).min(min, rangeError).max(max, rangeError));
}

export function createAmountCentsSchema(locale: Locale, minEuros = 0, maxEuros = MAX_AMOUNT_EUROS) {
  const range = { min: minEuros, max: maxEuros, fractionDigits: 2 };
  return createNumberSchema(locale, range).transform((euros) => Math.round(euros * 100));
}

export function createMileageSchema(locale: Locale) {
  return createNumberSchema(locale, { min: 0, max: MAX_MILEAGE_KM });
}

/** An empty DateField holds null. */
export function createDateSchema({ t }: Locale) {
  const { min, max } = YEAR_RANGE;
  const isInRange = (date: string) => date >= `${min}-01-01` && date <= `${max}-12-31`;
  return z
    .string()
    .nullable()
    .pipe(z.string(t('forms.required')).refine(isInRange, t('forms.dateOutOfRange', YEAR_RANGE)));
}

/** Accepts today. */
export function createPastDateSchema(locale: Locale) {
  return createDateSchema(locale).refine(
    (date) => date <= getToday(),
    locale.t('forms.futureDate'),
  );
}

/** Reads an empty field as null. */
export function makeOptional<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
