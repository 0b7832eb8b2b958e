import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

const { black, blueBackdrop, gold, greenBackdrop, silverPaint, white } = artworkColors;

const FAR_MOUNTAINS_PATH =
  'M0 70L50 40l48 28l62-46l52 40l34-16l34 18l68-52l58 50l30-12l34 22l56-42l74 44v66H0z';
const SNOW_PATH =
  'M140 37l20-15l20 15l-11-3l-7 7l-9-7zM324 30l24-18l23 20l-13-4l-9 9l-9-10zM509 43l17-13l21 12l-13-1l-7 6l-7-6z';
const NEAR_MOUNTAINS_PATH = 'M0 92l70-24l56 16l70-22l84 30l76-26l70 24l64-16l110 22v44H0z';
const HILLS_PATH = 'M0 104q90-20 180-4t170 0t250 2v38H0z';
const TREE_PATH = 'M0-34l7 13H4l7 11H7l7 10h-28l7-10h-4l7-11h-3z';
const TREES = [
  { x: 146, scale: 0.8 },
  { x: 172, scale: 1.15 },
  { x: 428, scale: 0.9 },
  { x: 456, scale: 1.25 },
];

/** A road in the mountains. It fills its parent, and is cropped at both sides. */
export function LandscapeDrawing() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 600 140"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={418} cy={42} r={20} fill={gold} />
      <Path d={FAR_MOUNTAINS_PATH} fill={mixColors(blueBackdrop, white, 0.55)} />
      <Path d={SNOW_PATH} fill={white} />
      <Path d={NEAR_MOUNTAINS_PATH} fill={mixColors(blueBackdrop, white, 0.35)} />
      <Path d={HILLS_PATH} fill={mixColors(greenBackdrop, white, 0.2)} />
      {TREES.map(({ x, scale }) => (
        <Path
          key={x}
          d={TREE_PATH}
          transform={`translate(${x} 114) scale(${scale})`}
          fill={mixColors(greenBackdrop, black, 0.25)}
        />
      ))}
      <Rect y={120} width={600} height={20} fill={mixColors(silverPaint, blueBackdrop, 0.25)} />
    </Svg>
  );
}
