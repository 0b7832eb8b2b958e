import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import { createAmountCentsSchema, createNumberSchema } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

const LATEST_DATE = '2050-12-31';
const MAX_VEHICLE_PRICE_EUROS = 2_000_000;
const MAX_ANNUAL_COST_EUROS = 100_000;

export function createBoundedDateSchema({ t, formatDate }: Locale, earliestDate: CalendarDate) {
  const limits = { min: formatDate(earliestDate), max: formatDate(LATEST_DATE) };
  return z
    .string(t('forms.required'))
    .refine(
      (date) => date.length === LATEST_DATE.length && date >= earliestDate && date <= LATEST_DATE,
      t('forms.dateOutOfRange', limits),
    );
}

export function createPriceCentsSchema(locale: Locale, minEuros = 1) {
  return createAmountCentsSchema(locale, minEuros, MAX_VEHICLE_PRICE_EUROS);
}

export function createAnnualCentsSchema(locale: Locale) {
  return createAmountCentsSchema(locale, 0, MAX_ANNUAL_COST_EUROS);
}

export function createSpeedSchema(locale: Locale) {
  return createNumberSchema(locale, { min: 1, max: 400 });
}

/** Options for a refinement that compares fields; it runs only while there is no other error. */
export function buildCrossFieldError(fieldName: string, error: string) {
  return {
    path: [fieldName],
    error,
    when: ({ issues }: { issues: unknown[] }) => issues.length === 0,
  };
}
