import { RangeBar } from '@/components/research/range-bar';
import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { MarketComparison } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildRatingBadge } from '@/lib/invoice/presentation';
import { formatCostRange } from '@/lib/research/format-cost-range';

const MARKER_MARGIN_FACTOR = 1.05;

interface MarketComparisonBarProps {
  comparison: MarketComparison;
  rangeLabel: string;
}

export function MarketComparisonBar({ comparison, rangeLabel }: MarketComparisonBarProps) {
  const locale = useLocale();
  const { amountCents, marketRange, level } = comparison;
  const { minCents, maxCents } = marketRange;
  return (
    <Column gap="xs">
      <RangeBar
        // Centers the range, unless amountCents would exceed the scale.
        scaleMax={Math.max(minCents + maxCents, amountCents * MARKER_MARGIN_FACTOR)}
        rangeStart={minCents}
        rangeEnd={maxCents}
        markerValue={amountCents}
      />
      <Row justify="space-between">
        <Text variant="caption" tone="muted">
          {`${rangeLabel}: ${formatCostRange(marketRange, locale)}`}
        </Text>
        <Badge {...buildRatingBadge(level, locale)} />
      </Row>
    </Column>
  );
}
