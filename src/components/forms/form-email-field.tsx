import type { FieldValues } from 'react-hook-form';

import { useLocale } from '@/lib/i18n/use-locale';

import type { ControlledProps } from './controlled-props';
import { FormTextField } from './form-text-field';

export function FormEmailField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output> & { label: string; onSubmitEditing(): void },
) {
  const { t } = useLocale();
  return (
    <FormTextField
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
