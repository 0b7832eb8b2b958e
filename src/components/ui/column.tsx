import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '@/theme/spacing';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

export function Column({ gap = 'none', align, grow, style, ...props }: ColumnProps) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}
