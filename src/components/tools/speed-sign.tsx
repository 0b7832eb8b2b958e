import { View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

const SIZE = 56;

export function SpeedSign({ limitKmh }: { limitKmh: number }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={`${limitKmh} km/h`}>
      <Svg width={SIZE} height={SIZE} viewBox="-28 -28 56 56">
        <Circle r={28} fill={colors.danger.solid} />
        <Circle r={21.5} fill={artworkColors.white} />
        <SvgText
          y={8.5}
          fill={artworkColors.ink}
          fontFamily={fontFamilies.condensed}
          fontSize={25}
          textAnchor="middle"
        >
          {String(limitKmh)}
        </SvgText>
      </Svg>
    </View>
  );
}
