import { type FieldValues, useController } from 'react-hook-form';

import { DateField } from '@/components/ui/date-field';
import type { FieldProps } from '@/components/ui/field';

import type { ControlledProps, DependentFieldProps } from './controlled-props';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  dependentField,
  ...props
}: ControlledProps<Values, Output> & DependentFieldProps<Values> & Omit<FieldProps, 'error'>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentField } });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
