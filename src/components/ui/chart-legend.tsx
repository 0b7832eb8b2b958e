import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { Row } from './row';
import { Text } from './text';

interface ChartLegendProps {
  labels: string[];
  /** In the order of labels. */
  colors: string[];
}

export function ChartLegend({ labels, colors }: ChartLegendProps) {
  return (
    <Row gap="xs" wrap>
      {labels.map((label, index) => (
        <Row key={label} style={styles.entry}>
          <View style={[styles.marker, { backgroundColor: colors[index] }]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { marginRight: spacing.md },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
