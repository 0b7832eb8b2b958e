import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

const MARKER_SIZE = 24;
const OUTER_SEGMENT_PERCENT = 30;
const MARKER_MARGIN_PERCENT = 3;

interface FairRangeGaugeProps {
  amountCents: number;
  fairRange: { minCents: number; maxCents: number };
  labels: { low: string; fair: string; high: string };
  dimmed?: boolean;
}

export function FairRangeGauge({ amountCents, fairRange, labels, dimmed }: FairRangeGaugeProps) {
  const styles = useStyles();
  const percent = scaleLinear(
    [fairRange.minCents, fairRange.maxCents],
    [OUTER_SEGMENT_PERCENT, 100 - OUTER_SEGMENT_PERCENT],
  )(amountCents);
  const markerPercent = Math.min(
    Math.max(percent, MARKER_MARGIN_PERCENT),
    100 - MARKER_MARGIN_PERCENT,
  );
  return (
    <Column gap="xs" accessible role="img" aria-label={labels.fair}>
      <View style={styles.track}>
        <Row gap="xs" style={dimmed && styles.dimmed}>
          <View style={[styles.segment, styles.low]} />
          <View style={[styles.segment, styles.fair]} />
          <View style={[styles.segment, styles.high]} />
        </Row>
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </View>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" tone="muted">
          {labels.low}
        </Text>
        <Text variant="caption" tone="muted" align="center" grow>
          {labels.fair}
        </Text>
        <Text variant="caption" tone="muted">
          {labels.high}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.45 },
  segment: { height: spacing.sm, borderRadius: radius.full },
  low: { flex: OUTER_SEGMENT_PERCENT, backgroundColor: colors.success.solid },
  fair: { flex: 100 - 2 * OUTER_SEGMENT_PERCENT, backgroundColor: colors.neutral.solid },
  high: { flex: OUTER_SEGMENT_PERCENT, backgroundColor: colors.danger.solid },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: spacing.xs,
    borderColor: colors.page,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
