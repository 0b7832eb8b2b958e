import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Spacing, spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

interface TileGridProps {
  children: ReactNode;
  phoneColumnCount?: number;
  tabletColumnCount?: number;
  rowGap?: Spacing;
}

export function TileGrid({
  children,
  phoneColumnCount = 2,
  tabletColumnCount = 4,
  rowGap = 'md',
}: TileGridProps) {
  const columnCount = useIsTablet() ? tabletColumnCount : phoneColumnCount;
  // Rounded down, so that floating-point error cannot wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.grid, { rowGap: spacing[rowGap] }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md / 2 },
  cell: { paddingHorizontal: spacing.md / 2 },
});
