import { type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import type { ControlledProps, DependentFieldProps } from './controlled-props';
import { useFieldWarning } from './field-warnings';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  /** Called after the form has stored the typed text. */
  onChangeText?(text: string): void;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentField,
  onChangeText,
  ...props
}: ControlledProps<Values, Output> & DependentFieldProps<Values> & FormTextFieldProps) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentField } });
  const warning = useFieldWarning(name, fieldState.isDirty);
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      warning={warning ?? props.warning}
    />
  );
}
