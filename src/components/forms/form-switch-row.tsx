import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '@/components/ui/switch-row';

import type { ControlledProps } from './controlled-props';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
