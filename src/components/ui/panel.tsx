import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius } from '@/theme/radius';
import { type Spacing, spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Touchable } from './touchable';

interface PanelProps {
  children: ReactNode;
  gap?: Spacing;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, gap = 'sm', onPress, style }: PanelProps) {
  const panelStyle = [useStyles().panel, { gap: spacing[gap] }, style];
  if (!onPress) return <View style={panelStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={panelStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
  },
}));
