import { z } from 'zod';

import { createRequiredTextSchema } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

const MIN_YEAR = 1900;

export interface MakeModelYear {
  make: string;
  model: string;
  year: number;
}

export type MakeModelYearInput = Record<keyof MakeModelYear, string>;

export const EMPTY_MAKE_MODEL_YEAR: MakeModelYearInput = { make: '', model: '', year: '' };

export function createMakeModelYearSchema(locale: Locale) {
  const maxYear = new Date().getFullYear() + 1;
  const yearError = locale.t('vehicleNames.invalidYear', { minYear: MIN_YEAR, maxYear });
  return z.object({
    make: createRequiredTextSchema(locale),
    model: createRequiredTextSchema(locale),
    year: createRequiredTextSchema(locale)
      .regex(/^\d{4}$/, yearError)
      .transform(Number)
      .pipe(z.number().min(MIN_YEAR, yearError).max(maxYear, yearError)),
  });
}

export function formatMakeModelYear({ make, model, year }: MakeModelYear): string {
  return `${make} ${model} · ${year}`;
}
