import { locales } from '@/lib/i18n/locale';

import { buildCustomFieldInput, createCustomFieldSchema } from './custom-fields';

it.each([
  ['de', 'number', '1249.5'],
  ['en', 'number', '1249'],
  ['de', 'number', '-0.25'],
  ['de', 'date', '2027-03-01'],
  ['en', 'text', '205/55 R16'],
] as const)('in %s, saves the unedited %s %s unchanged', (language, type, value) => {
  const field = { label: 'Field', type, value };
  const input = buildCustomFieldInput(field, locales[language]);

  expect(createCustomFieldSchema(locales[language]).parse(input)).toEqual(field);
});

it('validates only the input of the selected type', () => {
  const input = { label: 'Seats', type: 'number', text: '', number: 'five', date: '' };

  const { error } = createCustomFieldSchema(locales.en).safeParse(input);

  expect(error?.issues.map(({ path }) => path)).toEqual([['number']]);
});
