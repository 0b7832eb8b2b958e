import fc from 'fast-check';

import { locales } from '@/lib/i18n/locale';

import { parseDecimal } from './parse-decimal';

it.each([
  ['89,9', 89.9],
  ['89.90', 89.9],
  ['1.249,50', 1249.5],
  ['1,249.50', 1249.5],
  ['1.249', 1249],
  ['1 249,50 €', 1249.5],
  ['120,-', 120],
  ['65 EUR', 65],
  [',5', 0.5],
  ['0', 0],
  ['-5', -5],
])('reads the amount "%s"', (input, expectedValue) => {
  expect(parseDecimal(input, 2, 'de')).toBe(expectedValue);
});

it.each(['', ',', '12,3,4', '12,345', '0.123', '1.2.3', '1e3', 'abc'])(
  'rejects the amount "%s"',
  (input) => {
    expect(parseDecimal(input, 2, 'de')).toBeNull();
  },
);

it('reads a comma before three digits as a thousands separator in English', () => {
  expect(parseDecimal('12,345', 2, 'en')).toBe(12345);
});

it.each(['123.456', '123,456', '123456 km'])('reads the mileage "%s"', (input) => {
  expect(parseDecimal(input, 0, 'de')).toBe(123456);
});

it.each(['1,799', '1.799'])('reads "%s" as a decimal in a field with three decimals', (input) => {
  expect(parseDecimal(input, 3, 'de')).toBe(1.799);
});

it.each(['de', 'en'] as const)('reads back every amount formatted in %s', (language) => {
  const property = fc.property(fc.nat(1_000_000_000), (cents) => {
    expect(parseDecimal(locales[language].formatMoney(cents), 2, language)).toBe(cents / 100);
  });

  fc.assert(property, { seed: 1 });
});

it('never returns NaN', () => {
  const property = fc.property(fc.stringMatching(/^[\d.,\- €a-z]{0,12}$/), (input) => {
    expect(parseDecimal(input, 2, 'de')).not.toBeNaN();
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
