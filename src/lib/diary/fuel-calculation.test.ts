import { locales } from '@/lib/i18n/locale';

import { calculateFuelText, chooseCalculatedField } from './fuel-calculation';

const FILL_UP = { fuelQuantity: '41,2', unitPrice: '1.699', amount: '70' };

it.each([
  ['amount', '70,00'],
  ['fuelQuantity', '41,20'],
  ['unitPrice', '1,699'],
] as const)('calculates %s from the other two fields', (field, expectedText) => {
  expect(calculateFuelText(field, { ...FILL_UP, [field]: '' }, locales.de)).toBe(expectedText);
});

it.each(['', '0', 'abc'])('calculates no unit price from the quantity "%s"', (fuelQuantity) => {
  expect(calculateFuelText('unitPrice', { ...FILL_UP, fuelQuantity }, locales.de)).toBe('');
});

it('chooses the empty field as the calculated one', () => {
  expect(chooseCalculatedField('unitPrice', { ...FILL_UP, fuelQuantity: '' })).toBe('fuelQuantity');
});

it.each([
  ['amount', 'unitPrice'],
  ['unitPrice', 'amount'],
] as const)('keeps the quantity when %s is overwritten', (editedField, expectedField) => {
  expect(chooseCalculatedField(editedField, FILL_UP)).toBe(expectedField);
});
