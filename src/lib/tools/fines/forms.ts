import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import { createNumberSchema } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { CONSEQUENCES, type Offence, PRIOR_ENTRIES } from './offences';
import { OVERSTAY_DURATIONS, PARKING_VIOLATIONS, type ParkingViolation } from './parking';
import { MEASUREMENT_METHODS, SPEEDING_AREAS } from './speeding';
import { createSpeedSchema } from '../input-schemas';

export function createSpeedingSchema(locale: Locale) {
  return z.object({
    area: z.enum(SPEEDING_AREAS),
    limitKmh: createNumberSchema(locale, { min: 1, max: 140 }),
    measuredKmh: createSpeedSchema(locale),
    method: z.enum(MEASUREMENT_METHODS),
    hasTrailer: z.boolean(),
    isSustained: z.boolean(),
    isRepeated: z.boolean(),
    isIntentional: z.boolean(),
  });
}

export function buildOffenceDefaults({ formatNumber }: Locale, today: CalendarDate) {
  const dueDate = subMonths(parseISO(today), 3);
  return {
    kind: 'redLight' as Offence['kind'],
    consequence: 'none',
    isLongRed: false,
    speedKmh: '120',
    distanceMeters: '25',
    perMille: formatNumber(0.5, 1),
    priorEntries: 'none',
    isNovice: false,
    isImpaired: false,
    violation: 'noTicket' as ParkingViolation,
    overstay: 'minutes30',
    isObstructing: false,
    isLong: false,
    dueMonth: dueDate.getMonth() + 1,
    dueYear: String(dueDate.getFullYear()),
  };
}

export type OffenceValues = ReturnType<typeof buildOffenceDefaults>;

export function createOffenceSchema(locale: Locale): z.ZodType<Offence> {
  const consequence = z.enum(CONSEQUENCES);
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('redLight'), isLongRed: z.boolean(), consequence }),
    z.object({ kind: z.literal('phone'), consequence }),
    z.object({
      kind: z.literal('distance'),
      speedKmh: createSpeedSchema(locale),
      distanceMeters: createNumberSchema(locale, { min: 0.1, max: 500, fractionDigits: 1 }),
      consequence,
    }),
    z.object({
      kind: z.literal('alcohol'),
      perMille: createNumberSchema(locale, { min: 0, max: 6, fractionDigits: 2 }),
      priorEntries: z.enum(PRIOR_ENTRIES),
      isNovice: z.boolean(),
      isImpaired: z.boolean(),
    }),
    z.object({
      kind: z.literal('parking'),
      violation: z.enum(PARKING_VIOLATIONS),
      overstay: z.enum(OVERSTAY_DURATIONS),
      isObstructing: z.boolean(),
      isLong: z.boolean(),
    }),
    z.object({
      kind: z.literal('inspection'),
      dueMonth: z.number(),
      dueYear: z
        .string()
        .trim()
        .regex(/^20\d\d$/, locale.t('tools.offences.invalidYear'))
        .transform(Number),
    }),
  ]);
}
