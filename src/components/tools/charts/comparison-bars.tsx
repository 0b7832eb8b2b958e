import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

interface Bar {
  label: string;
  value: number | null;
}

interface ComparisonBarsProps {
  actual: Bar;
  reference: Bar;
  formatValue(value: number): string;
}

export function ComparisonBars({ actual, reference, formatValue }: ComparisonBarsProps) {
  const colors = useColors();
  const maxValue = Math.max(actual.value ?? 0, reference.value ?? 0, Number.MIN_VALUE);
  const bars = [
    { ...actual, backgroundColor: colors.info.solid },
    { ...reference, backgroundColor: colors.neutral.solid },
  ];
  return (
    <Column gap="sm">
      {bars.map(({ label, value, backgroundColor }) => (
        <Column key={label} accessible gap="xs">
          <Row justify="space-between">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="captionMedium">{value === null ? '–' : formatValue(value)}</Text>
          </Row>
          <View
            style={[styles.bar, { backgroundColor, width: `${((value ?? 0) / maxValue) * 100}%` }]}
          />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: spacing.xs, height: spacing.md, borderRadius: radius.badge },
});
