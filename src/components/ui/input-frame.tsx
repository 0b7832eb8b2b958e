import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface InputFrameProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, hasError, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.base,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger.solid },
}));
