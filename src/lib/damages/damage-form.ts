import { z } from 'zod';

import type { Damage } from '@/lib/database/schema/fleet';
import { getToday } from '@/lib/dates/calendar-date';
import {
  createAmountCentsSchema,
  createPastDateSchema,
  createRequiredTextSchema,
  makeOptional,
  MAX_LONG_TEXT_LENGTH,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

// The server enforces the same limit.
export const MAX_PHOTOS_PER_DAMAGE = 8;

export const DAMAGE_AREAS = [
  'front',
  'rear',
  'left',
  'right',
  'glass',
  'wheels',
  'interior',
  'other',
] as const;

export function createDamageSchema(locale: Locale) {
  return z.object({
    area: z
      .enum(DAMAGE_AREAS)
      .nullable()
      .pipe(z.enum(DAMAGE_AREAS, locale.t('damages.areaRequired'))),
    date: createPastDateSchema(locale),
    description: createRequiredTextSchema(locale, MAX_LONG_TEXT_LENGTH),
    costCents: makeOptional(createAmountCentsSchema(locale)),
    isRepaired: z.boolean(),
  });
}

type DamageSchema = ReturnType<typeof createDamageSchema>;
export type DamageFormValues = z.output<DamageSchema>;

export function buildDamageInput(
  damage: Partial<Damage>,
  { formatNumber }: Locale,
): z.input<DamageSchema> {
  const {
    area = null,
    date = getToday(),
    description = '',
    costCents = null,
    isRepaired = false,
  } = damage;
  return {
    area,
    date,
    description,
    costCents: costCents === null ? '' : formatNumber(costCents / 100, 2),
    isRepaired,
  };
}
