import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { createThemedStyles } from '@/theme/use-theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input over six cells, so that paste and autofill work as in any text field. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === value.length && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(-CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.base,
  },
  activeCell: { borderWidth: 2, borderColor: colors.text },
  invalidCell: { borderColor: colors.danger.solid },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
