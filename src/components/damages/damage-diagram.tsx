import Svg, { Path } from 'react-native-svg';

import type { DamageArea } from '@/lib/api/generated';
import { useColors } from '@/theme/use-theme';

// A car from above, with its front to the right.
const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 104;
const BODY = 'M30 14H152C180 14 194 28 194 52S180 90 152 90H30C13 90 6 78 6 52S13 14 30 14Z';
const MIRRORS = 'M126 14l-3-10h7l5 10ZM126 90l-3 10h7l5-10Z';
const WHEELS = 'M30 9h26v5H30ZM143 9h26v7l-26-2ZM30 90h26v5H30ZM143 95h26v-7l-26 2Z';
const GLASS =
  'M118 29l21-7c9 16 9 44 0 60l-21-7c4-14 4-32 0-46ZM48 30l-18-5c-6 15-6 39 0 54l18-5c-3-14-3-30 0-44ZM42 19h84l-14 6H56ZM42 85h84l-14-6H56Z';

const AREA_PATHS: Record<DamageArea, string> = {
  front: 'M160 14.5C183 17 194 30 194 52S183 87 160 89.5C166 68 166 36 160 14.5Z',
  rear: 'M26 14.2C12 16 6 28 6 52S12 88 26 89.8C19 68 19 36 26 14.2Z',
  left: 'M30 14H152C166 14 176 17 183 25H11C15 17 21 14 30 14Z',
  right: 'M30 90H152C166 90 176 87 183 79H11C15 87 21 90 30 90Z',
  glass: GLASS,
  wheels: WHEELS,
  interior: 'M56 32h56c3 13 3 27 0 40H56c-3-13-3-27 0-40Z',
  other: 'M74 52a11 11 0 1 0 22 0a11 11 0 1 0-22 0Z',
};

interface DamageDiagramProps {
  area: DamageArea | null;
  isRepaired?: boolean;
  width: number;
}

export function DamageDiagram({ area, isRepaired, width }: DamageDiagramProps) {
  const colors = useColors();
  const { solid } = isRepaired ? colors.success : colors.danger;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path
        d={WHEELS}
        fill={colors.textMuted}
        stroke={colors.textMuted}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={BODY + MIRRORS}
        fill={colors.fill}
        stroke={colors.borderStrong}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={GLASS} fill={colors.borderStrong} />
      {area && (
        <Path
          d={AREA_PATHS[area]}
          fill={solid}
          stroke={solid}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
