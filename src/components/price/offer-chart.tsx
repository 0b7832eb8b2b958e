import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ComparableOffer, PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildChartLayout, findNearestPoint } from '@/lib/price/chart-layout';
import { useColors } from '@/theme/use-theme';

import { ChartAxes } from './chart-axes';
import { CheckedCarMarker } from './checked-car-marker';
import { FairRangeBand } from './fair-range-band';

const CHART_HEIGHT = 168;
const DOT_RADIUS = 2.5;
const SELECTED_DOT_RADIUS = 6;

interface OfferChartProps {
  result: PriceCheckResult;
  markerColor: string;
  selectedOffer: ComparableOffer | undefined;
  onSelect(offer: ComparableOffer | undefined): void;
}

/** Price over mileage. The dots are too close for touch targets, so a tap selects the nearest. */
export function OfferChart({ result, markerColor, selectedOffer, onSelect }: OfferChartProps) {
  const { t, formatRoundedMoney } = useLocale();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { listing, offers, fairRange } = result;
  const checkedCar = { mileageKm: listing.mileageKm, priceCents: listing.askingPriceCents };
  const fairLimits = [fairRange.minCents, fairRange.maxCents].map((priceCents) => ({
    mileageKm: null,
    priceCents,
  }));
  const layout = buildChartLayout([...offers, checkedCar, ...fairLimits], width, CHART_HEIGHT);
  const pricesCents = offers.map((offer) => offer.priceCents);

  return (
    <View
      accessible
      role="img"
      aria-label={t('price.comparison.chartLabel', {
        offerCount: offers.length,
        min: formatRoundedMoney(Math.min(...pricesCents)),
        max: formatRoundedMoney(Math.max(...pricesCents)),
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onSelect(findNearestPoint(offers, layout, { x: locationX, y: locationY }))
      }
      style={styles.chart}
    >
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <ChartAxes layout={layout} />
        <FairRangeBand result={result} layout={layout} />
        {offers.map((offer) => (
          <Circle
            key={offer.url}
            cx={layout.getX(offer.mileageKm)}
            cy={layout.getY(offer.priceCents)}
            r={offer === selectedOffer ? SELECTED_DOT_RADIUS : DOT_RADIUS}
            fill={offer === selectedOffer ? colors.page : colors.textMuted}
            stroke={colors.textMuted}
            strokeWidth={2}
          />
        ))}
        <CheckedCarMarker listing={listing} layout={layout} color={markerColor} />
      </Svg>
    </View>
  );
}

// box-only makes a touch's location relative to the chart instead of to a dot.
const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' } });
