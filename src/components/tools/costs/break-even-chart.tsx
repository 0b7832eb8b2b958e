import { scaleLinear } from 'd3-scale';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartLegend } from '@/components/ui/chart-legend';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { COMPARED_DRIVES, type ComparisonResult } from '@/lib/tools/costs/electric-comparison';
import { useColors } from '@/theme/use-theme';

import { useSeriesColors } from '../charts/use-series-colors';

const HEIGHT = 120;
const MARGIN = 8;

interface BreakEvenChartProps {
  comparison: ComparisonResult;
  yearCount: number;
}

/** The cumulative costs of both cars, with a mark where they meet. */
export function BreakEvenChart({ comparison, yearCount }: BreakEvenChartProps) {
  const { t } = useLocale();
  const colors = useColors();
  const seriesColors = useSeriesColors();
  const { electric, combustion, breakEvenYears } = comparison;
  const scaleYears = scaleLinear([0, yearCount], ['2%', '98%']);
  const scaleCents = scaleLinear(
    [
      Math.min(electric.priceCents, combustion.priceCents),
      Math.max(electric.totalCents, combustion.totalCents),
    ],
    [HEIGHT - MARGIN, MARGIN],
  );
  const breakEven = breakEvenYears !== null &&
    breakEvenYears <= yearCount && {
      x: scaleYears(breakEvenYears),
      y: scaleCents(electric.priceCents + electric.annualCents * breakEvenYears),
    };

  return (
    <Column aria-hidden gap="xs">
      <ChartLegend
        colors={seriesColors}
        labels={COMPARED_DRIVES.map((drive) => t(`tools.comparison.${drive}.car`))}
      />
      <Svg width="100%" height={HEIGHT}>
        <Line x2="100%" y1={HEIGHT - 1} y2={HEIGHT - 1} stroke={colors.border} />
        {COMPARED_DRIVES.map((drive, index) => (
          <Line
            key={drive}
            x1={scaleYears(0)}
            y1={scaleCents(comparison[drive].priceCents)}
            x2={scaleYears(yearCount)}
            y2={scaleCents(comparison[drive].totalCents)}
            stroke={seriesColors[index]}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
        {breakEven && (
          <>
            <Line
              x1={breakEven.x}
              y1={breakEven.y}
              x2={breakEven.x}
              y2={HEIGHT}
              stroke={colors.borderStrong}
              strokeDasharray="3 3"
            />
            <Circle
              cx={breakEven.x}
              cy={breakEven.y}
              r={5}
              fill={colors.page}
              stroke={colors.text}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      <Row justify="space-between">
        <Text variant="caption" tone="muted">
          {t('tools.comparison.purchase')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('tools.comparison.costAfter', { count: yearCount })}
        </Text>
      </Row>
    </Column>
  );
}
