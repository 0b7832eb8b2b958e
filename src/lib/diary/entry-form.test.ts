import { locales } from '@/lib/i18n/locale';

import { buildEmptyInput, createEntrySchema, type EntryInput, fillEntryInput } from './entry-form';

const EMPTY_INPUT = buildEmptyInput({ fuelType: 'petrol' });

function parseInput(overrides: Partial<EntryInput>) {
  return createEntrySchema(locales.de).safeParse({ ...EMPTY_INPUT, amount: '65', ...overrides });
}

it.each([
  ['89,9', 8990],
  ['1.249,50', 124_950],
  ['89.90', 8990],
  ['1.249', 124_900],
  ['0', 0],
  ['0,00', 0],
])('reads the amount "%s" as %d cents', (amount, expectedCents) => {
  expect(parseInput({ amount }).data?.amountCents).toBe(expectedCents);
});

it.each(['12,3,4', '-5', ''])('reports the amount "%s" as a field error', (amount) => {
  expect(parseInput({ amount }).error?.issues).toMatchObject([{ path: ['amount'] }]);
});

it('keeps the negative amount of a refund', () => {
  const input = fillEntryInput(EMPTY_INPUT, { amountCents: -5000 }, locales.de);

  expect(createEntrySchema(locales.de, true).parse(input).amountCents).toBe(-5000);
});

it('reads the mileage "123.456" as 123456 km', () => {
  expect(parseInput({ mileageKm: '123.456' }).data?.mileageKm).toBe(123_456);
});

it('accepts a fill-up without mileage and quantity', () => {
  expect(parseInput({}).data).toMatchObject({
    amountCents: 6500,
    mileageKm: null,
    fuelQuantity: null,
  });
});

it('ignores the hidden fuel fields of another category', () => {
  const { data } = parseInput({ category: 'repair', fuelQuantity: 'abc' });

  expect(data).toMatchObject({ fuelUnit: null, fuelQuantity: null, isFullFillUp: false });
});

it('starts in kWh for an electric vehicle', () => {
  expect(buildEmptyInput({ fuelType: 'electric' }).fuelUnit).toBe('kwh');
});

it.each(['de', 'en'] as const)('reads back the values that it fills in, in %s', (language) => {
  const draft = { amountCents: 102_015, mileageKm: 123_456, fuelQuantity: 41.235 };

  const input = fillEntryInput(EMPTY_INPUT, draft, locales[language]);

  expect(createEntrySchema(locales[language]).parse(input)).toMatchObject(draft);
});

it('keeps a typed value for which the draft has none', () => {
  const typedInput = { ...EMPTY_INPUT, mileageKm: '84200' };

  const input = fillEntryInput(typedInput, { amountCents: 7000, mileageKm: null }, locales.de);

  expect(input).toMatchObject({ amount: '70,00', mileageKm: '84200' });
});
