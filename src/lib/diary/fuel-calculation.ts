import { parseDecimal } from '@/lib/forms/parse-decimal';
import type { Locale } from '@/lib/i18n/locale';

export const FUEL_FRACTION_DIGITS = 3;

export type FuelField = 'amount' | 'fuelQuantity' | 'unitPrice';
type FuelTexts = Record<FuelField, string>;

/** Returns the field to calculate from now on, after the user has typed in the calculated one. */
export function chooseCalculatedField(editedField: FuelField, texts: FuelTexts): FuelField {
  const otherFields = (['unitPrice', 'amount', 'fuelQuantity'] as const).filter(
    (field) => field !== editedField,
  );
  const fallbackField = editedField === 'unitPrice' ? 'amount' : 'unitPrice';
  return otherFields.find((field) => !texts[field]) ?? fallbackField;
}

/** Returns the text of field as given by the other two, or '' if they do not determine it. */
export function calculateFuelText(field: FuelField, texts: FuelTexts, locale: Locale): string {
  const amount = parseDecimal(texts.amount, 2, locale.language) ?? NaN;
  const quantity = parseDecimal(texts.fuelQuantity, FUEL_FRACTION_DIGITS, locale.language) ?? NaN;
  const unitPrice = parseDecimal(texts.unitPrice, FUEL_FRACTION_DIGITS, locale.language) ?? NaN;
  const result = {
    amount: quantity * unitPrice,
    fuelQuantity: amount / unitPrice,
    unitPrice: amount / quantity,
  }[field];
  const fractionDigits = field === 'unitPrice' ? FUEL_FRACTION_DIGITS : 2;
  return Number.isFinite(result) ? locale.formatNumber(result, fractionDigits) : '';
}
