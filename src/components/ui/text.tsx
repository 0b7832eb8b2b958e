import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type TextVariant, typography } from '@/theme/typography';
import { type Tone, useToneColor } from '@/theme/use-theme';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the remaining width of a Row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  grow,
  style,
  ...props
}: TextProps) {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        grow ? styles.grow : styles.shrink,
        { color, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, shrink: { flexShrink: 1 }, grow: { flex: 1 } });
