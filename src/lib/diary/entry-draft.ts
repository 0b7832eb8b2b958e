import type { Href } from 'expo-router';
import { z } from 'zod';

import type { DiaryEntry } from '@/lib/database/schema/diary';

import { DIARY_CATEGORIES } from './categories';
import { FUEL_UNITS } from './consumption';

const draftParamsSchema = z
  .object({
    category: z.enum(DIARY_CATEGORIES),
    date: z.iso.date(),
    amountCents: z.coerce.number(),
    mileageKm: z.coerce.number(),
    note: z.string(),
    fuelUnit: z.enum(FUEL_UNITS),
    fuelQuantity: z.coerce.number(),
  })
  .partial();

/** Values that fill the entry form; a missing or null value leaves its field as it is. */
export type EntryDraft = {
  [Key in keyof typeof draftParamsSchema.shape]?: DiaryEntry[Key] | null;
};

export function buildNewEntryHref(vehicleId: string, draft: EntryDraft = {}): Href {
  const draftParams = Object.entries(draft).filter(([, value]) => value !== null);
  return { pathname: '/diary/new', params: { vehicleId, ...Object.fromEntries(draftParams) } };
}

/** A deep link can carry any parameters, so invalid ones give an empty draft. */
export function parseEntryDraft(params: unknown): EntryDraft {
  return draftParamsSchema.safeParse(params).data ?? {};
}
