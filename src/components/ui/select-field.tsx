import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { Field, type FieldProps } from './field';
import type { OptionValue, SelectionProps } from './option';
import { OptionDialog } from './option-dialog';
import { PickerButton } from './picker-button';

/** Selects one of many options, or of options with long labels, in a dialog. */
export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectionProps<Value>) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('forms.select')}
        icon={ChevronDown}
        isOpen={isOpen}
        hasError={!!fieldProps.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
