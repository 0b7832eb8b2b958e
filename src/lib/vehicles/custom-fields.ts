import { z } from 'zod';

import type { CustomFieldType } from '@/lib/api/generated';
import type { customFields } from '@/lib/database/schema/vehicles';
import { createNumberSchema, createRequiredTextSchema } from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

const MAX_TEXT_LENGTH = 500;
const MAX_NUMBER = 999_999_999_999;
const MAX_FRACTION_DIGITS = 2;

export const CUSTOM_FIELD_TYPES: CustomFieldType[] = ['text', 'number', 'date'];

export type CustomField = typeof customFields.$inferSelect;
export type CustomFieldValues = Pick<CustomField, 'label' | 'type' | 'value'>;

/** Each type has its own input, so switching the type loses nothing. */
interface CustomFieldInput {
  label: string;
  type: CustomFieldType;
  text: string;
  number: string;
  date: string;
}

export function formatCustomFieldValue({ type, value }: CustomFieldValues, locale: Locale): string {
  if (type === 'date') return locale.formatDate(value, 'longDate');
  if (type === 'number') return locale.formatNumber(Number(value), value.split('.')[1]?.length);
  return value;
}

export function buildCustomFieldInput(
  field: CustomFieldValues | undefined,
  locale: Locale,
): CustomFieldInput {
  const emptyInput: CustomFieldInput = { label: '', type: 'text', text: '', number: '', date: '' };
  if (!field) return emptyInput;
  const value = field.type === 'number' ? formatCustomFieldValue(field, locale) : field.value;
  return { ...emptyInput, label: field.label, type: field.type, [field.type]: value };
}

export function createCustomFieldSchema(
  locale: Locale,
): z.ZodType<CustomFieldValues, CustomFieldInput> {
  const numberSchema = createNumberSchema(locale, {
    min: -MAX_NUMBER,
    max: MAX_NUMBER,
    fractionDigits: MAX_FRACTION_DIGITS,
  });
  const baseSchema = z.object({
    label: createRequiredTextSchema(locale),
    text: z.string(),
    number: z.string(),
    date: z.string(),
  });
  return z
    .discriminatedUnion('type', [
      baseSchema.extend({
        type: z.literal('text'),
        text: createRequiredTextSchema(locale, MAX_TEXT_LENGTH),
      }),
      baseSchema.extend({ type: z.literal('number'), number: numberSchema }),
      baseSchema.extend({ type: z.literal('date'), date: createRequiredTextSchema(locale) }),
    ])
    .transform((input) => ({
      label: input.label,
      type: input.type,
      value: String(input[input.type]),
    }));
}
