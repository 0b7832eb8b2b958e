import { useLocale } from '@/lib/i18n/use-locale';

import { TextField, type TextFieldProps } from './text-field';

export function SearchField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
