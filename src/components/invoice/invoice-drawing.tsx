import Svg, { G, Path, Rect } from 'react-native-svg';

import { artworkColors, themes } from '@/theme/colors';

const { border, info } = themes.light;

export function InvoiceDrawing() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 140">
      <Rect
        x={84}
        y={13}
        width={86}
        height={112}
        rx={4}
        fill={border}
        transform="rotate(7 120 70)"
      />
      <G transform="rotate(-3 120 70)" strokeLinecap="round">
        <Rect x={74} y={13} width={86} height={114} rx={4} fill={artworkColors.white} />
        <Path d="M86 28h30" stroke={artworkColors.ink} strokeWidth={5} />
        <Path d="M85 38h20M85 56h38M85 68h28M85 80h42M85 92h24" stroke={border} strokeWidth={3.5} />
        <Path
          d="M138 56h11M138 68h11M138 80h11M138 92h11"
          stroke={artworkColors.ink}
          strokeWidth={3.5}
        />
        <Path d="M84 102h66" stroke={border} />
        <Path d="M128 113h20" stroke={info.solid} strokeWidth={5} />
      </G>
    </Svg>
  );
}
