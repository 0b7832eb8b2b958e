import { Circle, G, Line } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

const SPOKE_ANGLES = [0, 72, 144, 216, 288];

export const TYRE_COLOR = mixColors(artworkColors.ink, artworkColors.white, 0.1);

interface WheelProps {
  x: number;
  /** The y coordinate on which the tyre stands. */
  groundY: number;
  tyreRadius: number;
  rimRadius: number;
}

/** A wheel seen from the side, for use inside an Svg. */
export function Wheel({ x, groundY, tyreRadius, rimRadius }: WheelProps) {
  const { ink, silverPaint } = artworkColors;
  return (
    <G transform={`translate(${x} ${groundY - tyreRadius})`}>
      <Circle r={tyreRadius} fill={TYRE_COLOR} />
      <Circle r={rimRadius} fill={silverPaint} />
      <Circle r={rimRadius * 0.9} fill={ink} />
      {SPOKE_ANGLES.map((angle) => (
        <Line
          key={angle}
          y2={-rimRadius * 0.95}
          stroke={silverPaint}
          strokeWidth={rimRadius * 0.2}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={rimRadius * 0.26} fill={silverPaint} />
      <Circle r={rimRadius * 0.1} fill={ink} />
    </G>
  );
}
