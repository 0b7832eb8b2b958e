import { useController } from 'react-hook-form';

import { useFieldWarning } from '@/components/forms/field-warnings';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { HSN_MASK, TSN_MASK } from '@/lib/type-codes/patterns';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

const INPUT_PROPS = {
  hsn: { label: 'HSN', mask: HSN_MASK, inputMode: 'numeric' },
  tsn: { label: 'TSN', mask: TSN_MASK, autoCapitalize: 'characters' },
} as const;

interface TypeCodeFieldProps {
  form: VehicleFormApi;
  name: keyof typeof INPUT_PROPS;
  onComplete(): void;
}

export function TypeCodeField({ form, name, onComplete }: TypeCodeFieldProps) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const warning = useFieldWarning(name, fieldState.isDirty);

  function handleChange(text: string) {
    onChange(text.toUpperCase());
    if (text.length === INPUT_PROPS[name].mask.length) onComplete();
  }

  return (
    <TextField
      {...INPUT_PROPS[name]}
      ref={ref}
      value={value}
      onChangeText={handleChange}
      onBlur={onBlur}
      placeholder={t(`typeCodes.${name}Placeholder`)}
      hint={t(`typeCodes.${name}Hint`)}
      error={fieldState.error?.message}
      warning={warning}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
