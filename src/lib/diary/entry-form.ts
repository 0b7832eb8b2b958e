import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { DiaryEntry } from '@/lib/database/schema/diary';
import { getToday } from '@/lib/dates/calendar-date';
import {
  createAmountCentsSchema,
  createDateSchema,
  createMileageSchema,
  createNumberSchema,
  createTextSchema,
  makeOptional,
  MAX_AMOUNT_EUROS,
  MAX_LONG_TEXT_LENGTH,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { DIARY_CATEGORIES } from './categories';
import { FUEL_UNITS } from './consumption';
import type { EntryDraft } from './entry-draft';
import { calculateFuelText, FUEL_FRACTION_DIGITS } from './fuel-calculation';

const QUANTITY_RANGE = { min: 0.001, max: 100_000, fractionDigits: FUEL_FRACTION_DIGITS };
const UNIT_PRICE_RANGE = { min: 0, max: MAX_AMOUNT_EUROS, fractionDigits: FUEL_FRACTION_DIGITS };
const NO_FUEL_VALUES = {
  fuelUnit: null,
  fuelQuantity: null,
  isFullFillUp: false,
  isPreviousFillUpMissed: false,
};

/** Only an entry that already is a refund, as an import can create, takes a negative amount. */
export function createEntrySchema(locale: Locale, isRefund = false) {
  const costSchema = z.object({
    category: z.enum(DIARY_CATEGORIES).exclude(['fuel']),
    date: createDateSchema(locale),
    amount: createAmountCentsSchema(locale, isRefund ? -MAX_AMOUNT_EUROS : 0),
    mileageKm: makeOptional(createMileageSchema(locale)),
    note: createTextSchema(locale, MAX_LONG_TEXT_LENGTH),
    fuelUnit: z.enum(FUEL_UNITS).nullable(),
    // Hidden for other categories than fuel, so their content must not block saving.
    fuelQuantity: z.string(),
    unitPrice: z.string(),
    isFullFillUp: z.boolean(),
    isPreviousFillUpMissed: z.boolean(),
  });
  const fillUpSchema = costSchema.extend({
    category: z.literal('fuel'),
    fuelQuantity: makeOptional(createNumberSchema(locale, QUANTITY_RANGE)),
    unitPrice: makeOptional(createNumberSchema(locale, UNIT_PRICE_RANGE)),
  });
  return z
    .discriminatedUnion('category', [costSchema, fillUpSchema])
    .transform(({ amount, unitPrice, ...values }) => ({
      ...(values.category === 'fuel' ? values : { ...values, ...NO_FUEL_VALUES }),
      amountCents: amount,
      currency: 'EUR' as const,
    }));
}

type EntrySchema = ReturnType<typeof createEntrySchema>;
export type EntryInput = z.input<EntrySchema>;
export type EntryValues = z.output<EntrySchema>;
export type EntryForm = UseFormReturn<EntryInput, unknown, EntryValues>;

export function buildEmptyInput({ fuelType }: Pick<Vehicle, 'fuelType'>): EntryInput {
  return {
    category: 'fuel',
    date: getToday(),
    amount: '',
    mileageKm: '',
    note: '',
    fuelUnit: fuelType === 'electric' ? 'kwh' : 'litre',
    fuelQuantity: '',
    unitPrice: '',
    isFullFillUp: true,
    isPreviousFillUpMissed: false,
  };
}

/** Keeps a third decimal, so that saving an unchanged form does not round the quantity. */
function formatQuantityText(quantity: number, { formatNumber }: Locale): string {
  return formatNumber(
    quantity,
    Number(quantity.toFixed(2)) === quantity ? 2 : FUEL_FRACTION_DIGITS,
  );
}

/** Returns input with the fields replaced that source has a value for. */
export function fillEntryInput(
  input: EntryInput,
  source: EntryDraft | DiaryEntry,
  locale: Locale,
): EntryInput {
  const { amountCents = null, mileageKm = null, fuelQuantity = null } = source;
  const fillUp = 'id' in source && source.category === 'fuel' ? source : input;
  const filledInput = {
    ...input,
    category: source.category ?? input.category,
    date: source.date ?? input.date,
    amount: amountCents === null ? input.amount : locale.formatNumber(amountCents / 100, 2),
    mileageKm: mileageKm === null ? input.mileageKm : locale.formatNumber(mileageKm),
    note: source.note ?? input.note,
    fuelUnit: source.fuelUnit ?? fillUp.fuelUnit,
    fuelQuantity:
      fuelQuantity === null ? input.fuelQuantity : formatQuantityText(fuelQuantity, locale),
    isFullFillUp: fillUp.isFullFillUp,
    isPreviousFillUpMissed: fillUp.isPreviousFillUpMissed,
  };
  return { ...filledInput, unitPrice: calculateFuelText('unitPrice', filledInput, locale) };
}
