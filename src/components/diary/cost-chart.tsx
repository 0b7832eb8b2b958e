import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { ChartLegend } from '@/components/ui/chart-legend';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ChartBar } from '@/lib/diary/chart-bars';
import { type GroupCost, sumAmounts } from '@/lib/diary/cost-summary';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useIsTablet } from '@/theme/use-theme';

import { useGroupColors } from './use-group-colors';

const MAX_BAR_HEIGHTS = { phone: 120, tablet: 190 };
const MIN_SEGMENT_HEIGHT = 3;
const SEGMENT_GAP = 2;
const MAX_BAR_WIDTH = 56;
const MAX_YEAR_LABEL_COUNT = 6;

interface CostChartProps {
  bars: ChartBar[];
  groupCosts: GroupCost[];
}

/** A group in which refunds exceed the costs has no segment. */
function getSegments(bar: ChartBar): GroupCost[] {
  return bar.groupCosts.filter((cost) => cost.amountCents > 0);
}

export function CostChart({ bars, groupCosts }: CostChartProps) {
  const { t, formatDate, formatMoney } = useLocale();
  const styles = useStyles();
  const groupColors = useGroupColors();
  const maxBarHeight = MAX_BAR_HEIGHTS[useIsTablet() ? 'tablet' : 'phone'];
  const maxCents = Math.max(...bars.map((bar) => sumAmounts(getSegments(bar))));
  const scaleHeight = scaleLinear([0, maxCents], [0, maxBarHeight]);

  function formatAxisLabel({ key, unit }: ChartBar, index: number) {
    if (unit === 'month') return formatDate(key, 'monthInitial');
    const labelStep = Math.ceil(bars.length / MAX_YEAR_LABEL_COUNT);
    return index % labelStep === Math.floor(labelStep / 2) ? key : '';
  }

  function describeBar(bar: ChartBar) {
    const name = bar.unit === 'month' ? formatDate(bar.key, 'monthYear') : bar.key;
    return `${name}: ${formatMoney(sumAmounts(bar.groupCosts))}`;
  }

  return (
    <Column gap="sm">
      <Row gap="none" align="flex-start">
        {bars.map((bar, index) => (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={describeBar(bar)}
            style={styles.column}
          >
            <View style={[styles.bar, { height: maxBarHeight + spacing.sm }]}>
              {getSegments(bar).map(({ group, amountCents }) => (
                <View
                  key={group}
                  style={[
                    styles.segment,
                    { backgroundColor: groupColors[group], height: scaleHeight(amountCents) },
                  ]}
                />
              ))}
              {getSegments(bar).length === 0 && <View style={[styles.segment, styles.empty]} />}
            </View>
            <Text variant="caption" tone="muted" align="center" style={styles.label}>
              {formatAxisLabel(bar, index)}
            </Text>
          </View>
        ))}
      </Row>
      <ChartLegend
        colors={groupCosts.map(({ group }) => groupColors[group])}
        labels={groupCosts.map(
          ({ group, amountCents }) =>
            `${t(`diary.history.groups.${group}`)} ${formatMoney(amountCents)}`,
        )}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  // A year can be wider than its column.
  label: { width: MAX_BAR_WIDTH },
  bar: {
    flexDirection: 'column-reverse',
    gap: SEGMENT_GAP,
    width: '75%',
    maxWidth: MAX_BAR_WIDTH,
  },
  segment: { minHeight: MIN_SEGMENT_HEIGHT, borderRadius: radius.badge },
  empty: { backgroundColor: colors.fill },
}));
