import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';

import { spacing } from '@/theme/spacing';
import { typography } from '@/theme/typography';
import { createThemedStyles, useColors } from '@/theme/use-theme';

import { Column } from './column';
import { Field, type FieldProps } from './field';
import { InputFrame } from './input-frame';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<MaskInputProps, 'style' | 'onChangeText'> {
  onChangeText(text: string): void;
  unit?: string;
  /** A control at the end of the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  warning,
  optional,
  unit,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} warning={warning} optional={optional}>
      <InputFrame isFocused={isFocused} hasError={!!error}>
        <MaskInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.textMuted}
          onChangeText={(maskedText) => onChangeText(maskedText)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Column>
            <Text tone="muted">{unit}</Text>
          </Column>
        )}
        {trailing && <Column style={styles.trailing}>{trailing}</Column>}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
}));
