import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

interface ToolSearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function ToolSearchField({ query, onChange }: ToolSearchFieldProps) {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <TextField
        label={t('tools.search.label')}
        placeholder={t('tools.search.placeholder')}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
