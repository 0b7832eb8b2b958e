import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '@/components/ui/chart-legend';
import { Column } from '@/components/ui/column';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { useSeriesColors } from './use-series-colors';

/** The shares of a total. The breakdown states the same amounts as text. */
export function SplitBar({ parts }: { parts: { label: string; value: number }[] }) {
  const seriesColors = useSeriesColors();
  return (
    <Column aria-hidden gap="sm">
      <View style={styles.bar}>
        {parts.map(
          ({ label, value }, index) =>
            value > 0 && (
              <View
                key={label}
                style={[styles.segment, { flex: value, backgroundColor: seriesColors[index] }]}
              />
            ),
        )}
      </View>
      <ChartLegend colors={seriesColors} labels={parts.map((part) => part.label)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs / 2, height: spacing.lg },
  segment: { minWidth: spacing.xs, borderRadius: radius.badge },
});
