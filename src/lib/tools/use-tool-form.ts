import { useEffect, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useSchemaForm } from '@/lib/forms/use-schema-form';

/**
 * A form that is parsed on every change. `input` is the last valid input, so that a drawing keeps
 * its height while a field is being retyped; defaultValues must therefore be valid.
 */
export function useToolForm<Values extends FieldValues, Input>(
  schema: z.ZodType<Input>,
  defaultValues: Values,
) {
  // The form holds the fields of all variants of a union schema, which reads only one variant.
  const { control, trigger, reset } = useSchemaForm(
    schema as z.ZodType<Input, Values>,
    defaultValues,
  );
  const values = useWatch({ control }) as Values;
  const [lastValid, setLastValid] = useState(() => ({ values, input: schema.parse(values) }));

  const parsed = schema.safeParse(values);
  if (parsed.success && values !== lastValid.values) setLastValid({ values, input: parsed.data });

  // A change in one field can cause or clear the error of another.
  useEffect(() => void trigger(), [values, trigger]);

  return {
    control,
    values,
    input: lastValid.input,
    isValid: parsed.success,
    updateValues: (changes: Partial<Values>) => reset({ ...values, ...changes }),
  };
}
