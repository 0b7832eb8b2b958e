import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';

import { Column } from '@/components/ui/column';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { fontFamilies } from '@/theme/typography';
import { createThemedStyles, useColors } from '@/theme/use-theme';

import { TYRE_COLOR } from './wheel';

const WIDTH = 340;
const HEIGHT = 112;

// The origin is the wheel's center, far below the visible part.
const LETTERING = {
  y: -338,
  fill: artworkColors.white,
  fontFamily: fontFamilies.condensed,
  fontSize: 24,
  textAnchor: 'middle',
} as const;

/** Shows the position of the codes on a tyre's sidewall. */
export function SidewallDrawing({ dotDigits, indices }: { dotDigits: string; indices: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} -400 ${WIDTH} ${HEIGHT}`}>
        <Circle
          r={382}
          fill={TYRE_COLOR}
          stroke={TYRE_COLOR}
          strokeWidth={12}
          strokeDasharray="16 4"
        />
        <Circle
          r={311}
          fill={artworkColors.ink}
          stroke={artworkColors.silverPaint}
          strokeWidth={10}
        />
        <SvgText {...LETTERING} opacity={0.6} transform="rotate(-15)">
          DOT XXXX
        </SvgText>
        <G transform="rotate(1)">
          <Rect
            x={-36}
            y={-363}
            width={72}
            height={33}
            rx={16}
            fill="none"
            stroke={colors.info.solid}
            strokeWidth={2}
          />
          <SvgText {...LETTERING}>{dotDigits}</SvgText>
        </G>
        <SvgText {...LETTERING} transform="rotate(18)">
          {indices}
        </SvgText>
      </Svg>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
}));
