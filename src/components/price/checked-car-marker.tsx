import { Circle, G, Line, Text } from 'react-native-svg';

import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { type ChartLayout, PLOT_INSETS } from '@/lib/price/chart-layout';
import { getVerdictStatus } from '@/lib/price/presentation';
import { spacing } from '@/theme/spacing';
import { fontFamilies, typography } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

const DOT_RADIUS = 5.5;
const HALO_RADIUS = 10;
const LABEL_OFFSET = 14;
const LABEL_WIDTH = 88;

interface CheckedCarMarkerProps {
  result: PriceCheckResult;
  layout: ChartLayout;
}

/** A dot, or a line at the asking price if the mileage is unknown. The label has an outline. */
export function CheckedCarMarker({ result, layout }: CheckedCarMarkerProps) {
  const { t } = useLocale();
  const colors = useColors();
  const { listing, verdict } = result;
  const color = verdict === 'fair' ? colors.text : colors[getVerdictStatus(result)].solid;
  const x = listing.mileageKm === null ? layout.width : layout.getX(listing.mileageKm);
  const isLabelOnLeft = x > layout.width - LABEL_WIDTH;
  const labelProps = {
    x: isLabelOnLeft ? x - LABEL_OFFSET : x + LABEL_OFFSET,
    y: -spacing.xs,
    textAnchor: isLabelOnLeft ? 'end' : 'start',
    fontFamily: fontFamilies.semibold,
    fontSize: typography.caption.fontSize,
    fill: colors.text,
  } as const;
  return (
    <G transform={`translate(0 ${layout.getY(listing.askingPriceCents)})`}>
      {listing.mileageKm === null ? (
        <Line x1={PLOT_INSETS.left} x2={x} stroke={color} strokeWidth={2} strokeDasharray="4 4" />
      ) : (
        <>
          <Circle cx={x} r={HALO_RADIUS} fill={color} opacity={0.25} />
          <Circle cx={x} r={DOT_RADIUS} fill={color} />
        </>
      )}
      <Text {...labelProps} stroke={colors.page} strokeWidth={spacing.xs} strokeLinejoin="round">
        {t('price.comparison.thisCar')}
      </Text>
      <Text {...labelProps}>{t('price.comparison.thisCar')}</Text>
    </G>
  );
}
