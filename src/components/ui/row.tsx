import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '@/theme/spacing';

interface RowProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    rowGap: spacing[gap],
    columnGap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...props} />;
}
