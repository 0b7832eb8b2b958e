import { RangeBar } from '@/components/research/range-bar';
import type { MarketComparison } from '@/lib/api/generated';

const MARKER_MARGIN_FACTOR = 1.05;

export function MarketComparisonBar({ comparison }: { comparison: MarketComparison }) {
  const { amountCents, marketRange } = comparison;
  const { minCents, maxCents } = marketRange;
  return (
    <RangeBar
      // Centers the range, unless amountCents would exceed the scale.
      scaleMax={Math.max(minCents + maxCents, amountCents * MARKER_MARGIN_FACTOR)}
      rangeStart={minCents}
      rangeEnd={maxCents}
      markerValue={amountCents}
    />
  );
}
