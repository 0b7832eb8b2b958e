import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type TextVariant, typography } from '@/theme/typography';
import { type Tone, useToneColor } from '@/theme/use-theme';

const MAX_FONT_SCALE = 2;
const SOFT_HYPHEN = '\u00ad';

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
  const { lineHeight, ...font } = typography[variant];
  const hasSoftHyphen = typeof props.children === 'string' && props.children.includes(SOFT_HYPHEN);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Android ignores soft hyphens unless hyphenation is on.
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : 'none'}
      style={[
        // With a fixed line height, a rounding error makes iOS shrink the text to 4 points.
        props.adjustsFontSizeToFit ? [font, styles.fitted] : styles[variant],
        grow ? styles.grow : styles.shrink,
        { color, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  fitted: { includeFontPadding: false },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
});
