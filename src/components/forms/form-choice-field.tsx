import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field, type FieldProps } from '@/components/ui/field';
import type { Option, OptionValue } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';

import type { ControlledProps } from './controlled-props';
import { useFieldWarning } from './field-warnings';

interface ChoiceProps extends Omit<FieldProps, 'error'> {
  options: readonly Option<OptionValue>[];
  variant: 'chips' | 'segments' | 'select';
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant,
  ...props
}: ControlledProps<Values, Output> & ChoiceProps) {
  const { field, fieldState } = useController({ control, name });
  const warning = useFieldWarning(name, fieldState.isDirty);
  const fieldProps = { warning, ...props, error: fieldState.error?.message };
  const selectionProps = { options, value: field.value, onChange: field.onChange };
  if (variant === 'select') return <SelectField {...fieldProps} {...selectionProps} />;

  const Control = variant === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <Field {...fieldProps}>
      <Control label={props.label} {...selectionProps} />
    </Field>
  );
}
