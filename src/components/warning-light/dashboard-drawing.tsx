import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { WarningColor, WarningSymbol } from '@/lib/api/generated';
import { artworkColors, themes } from '@/theme/colors';

import { SYMBOL_PATHS } from './symbol-paths';

const LIGHT_COLORS: Record<WarningColor, string> = {
  red: themes.dark.danger.solid,
  yellow: themes.dark.warning.solid,
  green: themes.dark.success.text,
  blue: themes.dark.info.text,
  white: artworkColors.white,
};

const DIAL_PATH = 'M70 122A66 66 0 1 1 170 122';
const TICKS_PATH = 'M75.5 117.5A59 59 0 1 1 164.5 117.5';

interface DashboardDrawingProps {
  symbol: WarningSymbol;
  color: WarningColor;
}

/** A lit symbol inside a dial. It fills its parent, which needs a dark background. */
export function DashboardDrawing({ symbol, color }: DashboardDrawingProps) {
  const glowId = useId();
  const lightColor = LIGHT_COLORS[color];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 140">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={lightColor} stopOpacity={0.3} />
          <Stop offset={1} stopColor={lightColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G fill="none" stroke={artworkColors.white} strokeOpacity={0.35}>
        <Path d={DIAL_PATH} strokeWidth={1.5} />
        <Path d={TICKS_PATH} strokeWidth={6} strokeDasharray={[1.5, 13.4]} />
      </G>
      <Circle cx={120} cy={79} r={56} fill={`url(#${glowId})`} />
      <Path
        d={SYMBOL_PATHS[symbol]}
        transform="translate(84 43) scale(1.5)"
        fill="none"
        stroke={lightColor}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
