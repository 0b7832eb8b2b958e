import { G, Line, Rect } from 'react-native-svg';

import type { PriceCheckResult } from '@/lib/api/generated';
import { type ChartLayout, PLOT_INSETS } from '@/lib/price/chart-layout';
import { radius } from '@/theme/radius';
import { useColors } from '@/theme/use-theme';

interface FairRangeBandProps {
  result: PriceCheckResult;
  layout: ChartLayout;
}

/** The checked car's fair range, with a line at the median. */
export function FairRangeBand({ result, layout: { getY, width } }: FairRangeBandProps) {
  const colors = useColors();
  const top = getY(result.fairRange.maxCents);
  const medianY = getY(result.marketPriceCents);
  return (
    <G>
      <Rect
        x={PLOT_INSETS.left}
        y={top}
        width={Math.max(0, width - PLOT_INSETS.left)}
        height={getY(result.fairRange.minCents) - top}
        rx={radius.badge}
        fill={colors.info.fill}
      />
      <Line
        x1={PLOT_INSETS.left}
        x2={width}
        y1={medianY}
        y2={medianY}
        stroke={colors.info.solid}
        strokeDasharray="3 3"
      />
    </G>
  );
}
