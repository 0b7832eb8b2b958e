import { z } from 'zod';

import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import {
  createDateSchema,
  createMileageSchema,
  createTextSchema,
  makeOptional,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

/** From the ticked ids to their items. */
function createItemSelectionSchema({ t }: Locale, items: MaintenanceItem[]) {
  return z
    .array(z.string())
    .min(1, t('maintenance.noItemSelected'))
    .transform((ids) => items.filter((item) => ids.includes(item.id)));
}

export function createBookingSchema(locale: Locale, items: MaintenanceItem[]) {
  return z.object({
    plannedDate: createDateSchema(locale),
    workshopName: makeOptional(createTextSchema(locale)),
    items: createItemSelectionSchema(locale, items),
  });
}

/** The next due mileage of a recurring item counts from the mileage at completion. */
export function isMileageRequired(items: MaintenanceItem[]): boolean {
  return items.some((item) => item.intervalKm !== null);
}

export function createCompletionSchema(locale: Locale, items: MaintenanceItem[]) {
  const mileageSchema = createMileageSchema(locale);
  return z.object({
    date: createDateSchema(locale),
    mileageKm: isMileageRequired(items) ? mileageSchema : makeOptional(mileageSchema),
    items: createItemSelectionSchema(locale, items),
  });
}
