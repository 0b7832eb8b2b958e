import { locales } from '@/lib/i18n/locale';

import {
  createAmountCentsSchema,
  createEmailSchema,
  createMileageSchema,
  makeOptional,
} from './field-schemas';

it('converts an amount to integer cents', () => {
  expect(createAmountCentsSchema(locales.de).parse('1.020,15')).toBe(102015);
});

it.each([
  ['', 'Please fill in this field.'],
  ['12,5', 'Enter a whole number.'],
  ['-1', 'Enter a value from 0 to 2,000,000.'],
])('names the cause for the mileage "%s"', (input, expectedMessage) => {
  const result = createMileageSchema(locales.en).safeParse(input);

  expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});

it('reads a blank optional field as null', () => {
  expect(makeOptional(createMileageSchema(locales.en)).parse(' ')).toBeNull();
});

it('trims and lowercases an e-mail address', () => {
  expect(createEmailSchema(locales.en).parse(' Anna@Example.com ')).toBe('anna@example.com');
});
