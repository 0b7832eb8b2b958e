import { z } from 'zod';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import { createNumberSchema, createRequiredTextSchema } from '@/lib/forms/field-schemas';
import type { Locale, TranslationKey } from '@/lib/i18n/locale';

import { MAX_CAR_KG, MAX_COMBINATION_KG } from './trailer-licence';
import { parseDotCode, parseServiceDescription } from './tyre-codes';
import { parseTyreSize } from './tyre-size';
import { buildCrossFieldError, createSpeedSchema } from '../input-schemas';

function createCodeSchema<Code>(
  locale: Locale,
  parseCode: (text: string) => Code | null,
  errorKey: TranslationKey,
) {
  return createRequiredTextSchema(locale).transform((text, context) => {
    const code = parseCode(text);
    if (code !== null) return code;
    context.addIssue(locale.t(errorKey));
    return z.NEVER;
  });
}

export function createTyreSizeSchema(locale: Locale) {
  const size = createCodeSchema(locale, parseTyreSize, 'tools.tyreSize.invalidSize');
  return z.object({ original: size, replacement: size });
}

export function createTyreCodesSchema(locale: Locale, today: CalendarDate) {
  return z.object({
    dot: createCodeSchema(locale, parseDotCode, 'tools.tyreCodes.invalidDot').refine(
      (dot) => dot.producedOn <= today,
      locale.t('tools.tyreCodes.futureDot'),
    ),
    indices: createCodeSchema(locale, parseServiceDescription, 'tools.tyreCodes.invalidIndices'),
  });
}

export function createTrailerLicenceSchema(locale: Locale) {
  return z
    .object({
      carKg: createNumberSchema(locale, { min: 1, max: MAX_CAR_KG }),
      trailerKg: createNumberSchema(locale, { min: 1, max: MAX_COMBINATION_KG.C1E }),
    })
    .refine(
      ({ carKg, trailerKg }) => carKg + trailerKg <= MAX_COMBINATION_KG.C1E,
      buildCrossFieldError('trailerKg', locale.t('tools.trailerLicence.combinationTooHeavy')),
    );
}

export function createStoppingSchema(locale: Locale) {
  return z.object({ speedKmh: createSpeedSchema(locale) });
}
