import Svg, { Line } from 'react-native-svg';

import { Column } from '@/components/ui/column';
import type { TyreDimensions } from '@/lib/tools/technical/tyre-size';
import { useColors } from '@/theme/use-theme';

import { DrawingLabel } from './drawing-label';
import { Wheel } from './wheel';

const WIDTH = 340;
const HEIGHT = 156;
const GROUND_Y = 134;
const MAX_DIAMETER = 130;

interface TyreSizeDrawingProps {
  /** The dashed line marks the height of the first tyre. */
  tyres: [TyreDimensions & { label: string }, TyreDimensions & { label: string }];
}

/** Both wheels to the same scale. */
export function TyreSizeDrawing({ tyres }: TyreSizeDrawingProps) {
  const colors = useColors();
  const scale = MAX_DIAMETER / Math.max(...tyres.map((tyre) => tyre.diameterMm));
  const referenceY = GROUND_Y - tyres[0].diameterMm * scale;
  const getCenterX = (index: number) => (WIDTH * (2 * index + 1)) / 4;
  return (
    <Column aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line x2={WIDTH} y1={GROUND_Y} y2={GROUND_Y} stroke={colors.border} />
        {tyres.map(({ label, diameterMm, rimMm }, index) => (
          <Wheel
            key={label}
            x={getCenterX(index)}
            groundY={GROUND_Y}
            tyreRadius={(diameterMm * scale) / 2}
            rimRadius={(rimMm * scale) / 2}
          />
        ))}
        <Line
          x2={WIDTH}
          y1={referenceY}
          y2={referenceY}
          stroke={colors.info.solid}
          strokeDasharray="4 4"
        />
        {tyres.map(({ label }, index) => (
          <DrawingLabel key={label} x={getCenterX(index)} y={HEIGHT - 4} text={label} />
        ))}
      </Svg>
    </Column>
  );
}
