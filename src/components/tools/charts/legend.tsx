import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { useSeriesColors } from './use-series-colors';

export function Legend({ labels }: { labels: string[] }) {
  const seriesColors = useSeriesColors();
  return (
    <Row gap="xs" wrap>
      {labels.map((label, index) => (
        <Row key={label} style={styles.entry}>
          <View style={[styles.marker, { backgroundColor: seriesColors[index] }]} />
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
