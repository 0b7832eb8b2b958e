import type { FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { FormTextField } from '@/components/forms/form-text-field';
import type { FieldProps } from '@/components/ui/field';

const MAX_LENGTH = 14;

/** Selects its starting value on focus, so that typing replaces it. */
export function NumberField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output> & Omit<FieldProps, 'error'> & { unit?: string },
) {
  return <FormTextField inputMode="decimal" maxLength={MAX_LENGTH} selectTextOnFocus {...props} />;
}
