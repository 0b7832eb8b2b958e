import * as de from '@/locales/de';
import * as en from '@/locales/en';

import { locales } from './locale';

function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/\{\{(?!count\})\w+\}\}/g) ?? []).map((name) => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('uses the same placeholders in German and English', () => {
  expect(new Set(listPlaceholders(de))).toEqual(new Set(listPlaceholders(en)));
});

it.each([
  [1, '1 Credit'],
  [0, '0 Credits'],
])('selects the plural form for count %i', (count, expectedText) => {
  expect(locales.de.t('credits.count', { count })).toBe(expectedText);
});

it.each([
  ['de', '1.249,50\u00a0€'],
  ['en', '€1,249.50'],
] as const)('formats money in %s', (language, expectedText) => {
  expect(locales[language].formatMoney(124950)).toBe(expectedText);
});

it.each([
  ['de', '01.03.2027'],
  ['en', '1 Mar 2027'],
] as const)('formats a calendar date in %s', (language, expectedText) => {
  expect(locales[language].formatDate('2027-03-01')).toBe(expectedText);
});
