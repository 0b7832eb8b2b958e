import type { FuelUnit } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

import type { EntryContent } from './entry-content';

/** For example "41.2 l". */
export function formatFuelQuantity(quantity: number, unit: FuelUnit, locale: Locale): string {
  return `${locale.formatNumber(quantity, 1)}\u00a0${locale.t(`diary.units.${unit}`)}`;
}

export function formatCategory({ category, fuelUnit }: EntryContent, { t }: Locale): string {
  return t(fuelUnit === 'kwh' ? 'diary.charging' : `diary.categories.${category}`);
}

/** The quantity and the note, for example "41.2 l Super E10"; empty if the entry has neither. */
export function formatEntryText(
  { fuelQuantity, fuelUnit, note }: EntryContent,
  locale: Locale,
): string {
  if (fuelQuantity === null || fuelUnit === null) return note;
  return `${formatFuelQuantity(fuelQuantity, fuelUnit, locale)} ${note}`.trim();
}
