import { G, Line, Text } from 'react-native-svg';

import { useLocale } from '@/lib/i18n/use-locale';
import { type ChartLayout, PLOT_INSETS } from '@/lib/price/chart-layout';
import { spacing } from '@/theme/spacing';
import { typography } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { formatMileage, formatRoundedMoney } = useLocale();
  const colors = useColors();
  const { getX, getY, width, height } = layout;
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.textMuted };
  return (
    <G>
      {layout.priceTicks.map((priceCents) => (
        <G key={priceCents} transform={`translate(0 ${getY(priceCents)})`}>
          <Line x1={PLOT_INSETS.left} x2={width} stroke={colors.separator} />
          <Text y={spacing.xs} {...labelProps}>
            {formatRoundedMoney(priceCents)}
          </Text>
        </G>
      ))}
      {layout.mileageTicks.map((mileageKm) => (
        <Text
          key={mileageKm}
          x={getX(mileageKm)}
          y={height - spacing.sm}
          textAnchor="middle"
          {...labelProps}
        >
          {formatMileage(mileageKm)}
        </Text>
      ))}
    </G>
  );
}
