import { z } from 'zod';

import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { createNumberSchema } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { AUSTRIAN_SECTIONS, AUSTRIAN_VEHICLES } from './austria';
import { ITALIAN_CLASSES, ITALIAN_OPERATORS } from './italy';
import { countJourneyDays, type Journey } from './journey';
import { buildCrossFieldError, createBoundedDateSchema } from '../input-schemas';

const EARLIEST_TARIFF_DATE = '2025-12-01';
const MAX_JOURNEY_DAYS = 731;

export function buildJourneyDefaults(today: CalendarDate): Journey {
  return { outboundDate: today, returnDate: addCalendarDays(today, 7) };
}

function createJourneySchema(locale: Locale) {
  const date = createBoundedDateSchema(locale, EARLIEST_TARIFF_DATE);
  return z
    .object({ outboundDate: date, returnDate: date.nullable() })
    .refine(
      (journey) => countJourneyDays(journey) >= 1,
      buildCrossFieldError('returnDate', locale.t('tools.journey.returnTooEarly')),
    )
    .refine(
      (journey) => countJourneyDays(journey) <= MAX_JOURNEY_DAYS,
      buildCrossFieldError('returnDate', locale.t('tools.journey.returnTooLate')),
    );
}

export function createAustriaSchema(locale: Locale) {
  return createJourneySchema(locale).safeExtend({
    vehicle: z.enum(AUSTRIAN_VEHICLES),
    drivesDaily: z.boolean(),
    sections: z.array(z.enum(AUSTRIAN_SECTIONS)),
  });
}

export function createSwitzerlandSchema(locale: Locale) {
  return createJourneySchema(locale).safeExtend({
    hasTrailer: z.boolean(),
    usesTunnel: z.boolean(),
  });
}

export function createItalySchema(locale: Locale) {
  const km = createNumberSchema(locale, { min: 0, max: 3000 });
  return z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('route'), routeIndex: z.number(), isRoundTrip: z.boolean() }),
    z.object({
      mode: z.literal('distance'),
      operator: z.enum(ITALIAN_OPERATORS),
      vehicleClass: z.enum(ITALIAN_CLASSES),
      distanceKm: z.object({ mountain: km, plain: km }),
      isRoundTrip: z.boolean(),
    }),
  ]);
}
