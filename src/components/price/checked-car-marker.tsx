import { Circle, G, Line } from 'react-native-svg';

import type { Listing } from '@/lib/api/generated';
import { type ChartLayout, PLOT_INSETS } from '@/lib/price/chart-layout';

const DOT_RADIUS = 5.5;
const HALO_RADIUS = 10;

interface CheckedCarMarkerProps {
  listing: Listing;
  layout: ChartLayout;
  color: string;
}

/** A dot, or a line at the asking price if the mileage is unknown. */
export function CheckedCarMarker({ listing, layout, color }: CheckedCarMarkerProps) {
  const y = layout.getY(listing.askingPriceCents);
  if (listing.mileageKm === null) {
    return (
      <Line
        x1={PLOT_INSETS.left}
        x2={layout.width}
        y1={y}
        y2={y}
        stroke={color}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
    );
  }
  return (
    <G transform={`translate(${layout.getX(listing.mileageKm)} ${y})`} fill={color}>
      <Circle r={HALO_RADIUS} opacity={0.25} />
      <Circle r={DOT_RADIUS} />
    </G>
  );
}
