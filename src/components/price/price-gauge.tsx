import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

const MARKER_SIZE = 24;
const OUTER_SEGMENT_PERCENT = 30;
const MARKER_MARGIN_PERCENT = 3;

function calculateMarkerPercent({ fairRange, listing }: PriceCheckResult): number {
  const percent = scaleLinear(
    [fairRange.minCents, fairRange.maxCents],
    [OUTER_SEGMENT_PERCENT, 100 - OUTER_SEGMENT_PERCENT],
  )(listing.askingPriceCents);
  return Math.min(Math.max(percent, MARKER_MARGIN_PERCENT), 100 - MARKER_MARGIN_PERCENT);
}

export function PriceGauge({ result }: { result: PriceCheckResult }) {
  const { t, formatRoundedMoney } = useLocale();
  const styles = useStyles();
  const fairRange = t('price.fairRange', {
    min: formatRoundedMoney(result.fairRange.minCents, result.listing.currency),
    max: formatRoundedMoney(result.fairRange.maxCents, result.listing.currency),
  });
  return (
    <Column gap="xs" accessible role="img" aria-label={fairRange}>
      <View style={styles.track}>
        <Row gap="xs" style={result.basis === 'ai_estimate' && styles.estimated}>
          <View style={[styles.segment, styles.bargain]} />
          <View style={[styles.segment, styles.fair]} />
          <View style={[styles.segment, styles.tooExpensive]} />
        </Row>
        <View style={[styles.marker, { left: `${calculateMarkerPercent(result)}%` }]} />
      </View>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" tone="muted">
          {t('price.verdicts.offers.bargain')}
        </Text>
        <Text variant="caption" tone="muted" align="center" grow>
          {fairRange}
        </Text>
        <Text variant="caption" tone="muted">
          {t('price.verdicts.offers.too_expensive')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  estimated: { opacity: 0.45 },
  segment: { height: spacing.sm, borderRadius: radius.full },
  bargain: { flex: OUTER_SEGMENT_PERCENT, backgroundColor: colors.success.solid },
  fair: { flex: 100 - 2 * OUTER_SEGMENT_PERCENT, backgroundColor: colors.neutral.solid },
  tooExpensive: { flex: OUTER_SEGMENT_PERCENT, backgroundColor: colors.danger.solid },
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
