import { type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import type { ControlledProps, DependentFieldProps } from './controlled-props';
import { useFieldWarning } from './field-warnings';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentField,
  ...props
}: ControlledProps<Values, Output> &
  DependentFieldProps<Values> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentField } });
  const warning = useFieldWarning(name, fieldState.isDirty);
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      warning={warning ?? props.warning}
    />
  );
}
