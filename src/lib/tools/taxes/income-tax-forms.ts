import { z } from 'zod';

import { createNumberSchema, makeOptional } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import {
  createAnnualCentsSchema,
  createBoundedDateSchema,
  createPriceCentsSchema,
} from '../input-schemas';

const MAX_COMMUTE_KM = 1000;

export function createCommutingSchema(locale: Locale) {
  const commute = z.object({
    taxYear: z.number(),
    distanceKm: createNumberSchema(locale, { min: 1, max: MAX_COMMUTE_KM, fractionDigits: 1 }),
    dayCount: createNumberSchema(locale, { min: 1, max: 366 }),
  });
  return z.discriminatedUnion('mode', [
    commute.extend({ mode: z.enum(['car', 'other']) }),
    commute.extend({
      mode: z.literal('publicTransport'),
      ticketCents: makeOptional(createAnnualCentsSchema(locale)),
    }),
  ]);
}

export function createCompanyCarSchema(locale: Locale) {
  const acquiredOn = createBoundedDateSchema(locale, '2010-01-01');
  const car = z.object({
    listPriceCents: createPriceCentsSchema(locale),
    commuteKm: createNumberSchema(locale, { min: 0, max: MAX_COMMUTE_KM, fractionDigits: 1 }),
    taxRatePercent: createNumberSchema(locale, { min: 0, max: 60, fractionDigits: 1 }),
  });
  return z.discriminatedUnion('drive', [
    car.extend({ drive: z.literal('combustion') }),
    car.extend({ drive: z.literal('electric'), acquiredOn }),
    car.extend({
      drive: z.literal('plugInHybrid'),
      acquiredOn,
      co2GramsPerKm: createNumberSchema(locale, { min: 0, max: 700 }),
      rangeKm: createNumberSchema(locale, { min: 1, max: 500 }),
    }),
  ]);
}
