import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import type { EntryForm } from '@/lib/diary/entry-form';
import type { FuelField } from '@/lib/diary/fuel-calculation';

interface FuelNumberFieldProps {
  control: EntryForm['control'];
  name: FuelField;
  label: string;
  unit: string;
  hint?: string;
  /** Called for typing only, not for a calculated value. */
  onEdited(name: FuelField): void;
}

export function FuelNumberField({ control, name, onEdited, ...props }: FuelNumberFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      inputMode="decimal"
      onChangeText={(text) => {
        onChange(text);
        onEdited(name);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
