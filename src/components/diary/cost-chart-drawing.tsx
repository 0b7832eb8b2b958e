import Svg, { G, Rect } from 'react-native-svg';

import { radius } from '@/theme/radius';

import { useGroupColors } from './use-group-colors';

const HEIGHT = 96;
const BAR_WIDTH = 22;
const BAR_SPACING = 28;
const SEGMENT_GAP = 2;
const BARS = [
  { fuelHeight: 26, workshopHeight: 0 },
  { fuelHeight: 30, workshopHeight: 34 },
  { fuelHeight: 36, workshopHeight: 0 },
  { fuelHeight: 44, workshopHeight: 0 },
  { fuelHeight: 32, workshopHeight: 62 },
  { fuelHeight: 28, workshopHeight: 18 },
  { fuelHeight: 24, workshopHeight: 0 },
];

/** A decorative bar chart without data. */
export function CostChartDrawing() {
  const groupColors = useGroupColors();
  const barProps = { width: BAR_WIDTH, rx: radius.badge };
  return (
    <Svg aria-hidden width={(BARS.length - 1) * BAR_SPACING + BAR_WIDTH} height={HEIGHT}>
      {BARS.map(({ fuelHeight, workshopHeight }, index) => (
        <G key={index} transform={`translate(${index * BAR_SPACING} ${HEIGHT - fuelHeight})`}>
          <Rect {...barProps} height={fuelHeight} fill={groupColors.fuel} />
          <Rect
            {...barProps}
            y={-workshopHeight - SEGMENT_GAP}
            height={workshopHeight}
            fill={groupColors.workshop}
          />
        </G>
      ))}
    </Svg>
  );
}
