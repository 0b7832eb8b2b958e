import { type DimensionValue, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

const VIEW_WIDTH = 64;
const VIEW_HEIGHT = 56;
const COIN_THICKNESS = 5;
const RIM_PATH = 'M-14 0v5a14 5.5 0 0 0 28 0v-5z';
const GROOVE_PATH = 'M-11 4.6v2.6M-6 6.2v2.6M0 6.7v2.6M6 6.2v2.6M11 4.6v2.6';

const FACE_COLOR = mixColors(artworkColors.gold, artworkColors.white, 0.45);
const OUTLINE_COLOR = mixColors(artworkColors.gold, artworkColors.black, 0.22);

/** The stacks of each size, from back to front. */
const LAYOUTS = {
  small: [{ x: 32, y: 31, coinCount: 3 }],
  medium: [
    { x: 40, y: 32, coinCount: 5 },
    { x: 24, y: 40, coinCount: 3 },
  ],
  large: [
    { x: 34, y: 32, coinCount: 6 },
    { x: 15, y: 40, coinCount: 4 },
    { x: 48, y: 44, coinCount: 3 },
  ],
};

interface CoinStacksProps {
  size: keyof typeof LAYOUTS;
  width: DimensionValue;
}

export function CoinStacks({ size, width }: CoinStacksProps) {
  const transforms = LAYOUTS[size].flatMap(({ x, y, coinCount }) =>
    Array.from(
      { length: coinCount },
      (_, index) => `translate(${x} ${y - index * COIN_THICKNESS})`,
    ),
  );
  return (
    <View aria-hidden style={{ width, aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {transforms.map((transform) => (
          <G key={transform} transform={transform} stroke={OUTLINE_COLOR} strokeWidth={0.5}>
            <Path d={RIM_PATH} fill={artworkColors.gold} />
            <Path d={GROOVE_PATH} />
            <Ellipse rx={14} ry={5.5} fill={FACE_COLOR} />
            <Ellipse rx={10} ry={3.6} fill="none" stroke={artworkColors.gold} strokeWidth={1} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
