import { mixColors } from '@/theme/mix-colors';
import { useColors } from '@/theme/use-theme';
import { G, Path, Rect } from 'react-native-svg';

import type { Projection } from './projection';

const ROTATION_DEGREES = -17;
const MIN_BLOCK_PIXELS = 64;
/** Building footprints in a block of 100 × 100 units. Null is a park. */
const BLOCK_LAYOUTS = [
  'M14 14h72v72h-72z M32 32v36h36v-36z',
  'M14 14h32v28h-32z M52 14h34v44h-18v-24h-16z M14 50h22v36h-22z M44 66h42v20h-42z',
  'M14 14h72v18h-72z M14 41h50v18h-50z M14 68h72v18h-72z',
  'M14 14h44v20h-24v52h-20z M66 14h20v34h-20z M44 56h42v30h-42z',
  null,
  'M14 14h20v72h-20z M42 14h44v24h-44z M66 46h20v40h-44v-18h24z',
  'M14 14h72v46h-20v-26h-32v26h-20z M14 68h30v18h-30z M52 68h34v18h-34z',
  'M14 14h30v30h-30z M52 14h34v22h-34z M14 52h40v34h-40z M62 44h24v42h-24z',
  'M14 14h18v72h-18z M41 14h18v48h-18z M68 14h18v72h-18z',
];

function getBlockLayout(column: number, row: number) {
  const hash = Math.floor(Math.abs(Math.sin(column * 12.9898 + row * 78.233)) * 43_758);
  return BLOCK_LAYOUTS[hash % BLOCK_LAYOUTS.length];
}

/** Returns the blocks around the map's center, with their offsets from it in blocks. */
function listVisibleBlocks({ width, height, origin }: Projection, blockPixels: number) {
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const centerX = (width / 2 - origin.x) / blockPixels;
  const centerY = (height / 2 - origin.y) / blockPixels;
  const centerColumn = centerX * Math.cos(angle) + centerY * Math.sin(angle);
  const centerRow = centerY * Math.cos(angle) - centerX * Math.sin(angle);
  const radius = Math.ceil(Math.hypot(width, height) / 2 / blockPixels);
  const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  return offsets.flatMap((columnOffset) =>
    offsets.map((rowOffset) => {
      const column = Math.floor(centerColumn) + columnOffset;
      const row = Math.floor(centerRow) + rowOffset;
      return { column, row, x: column - centerColumn, y: row - centerRow };
    }),
  );
}

/** Invented city blocks that stay fixed to the ground while the map moves. */
export function StreetGrid({ projection }: { projection: Projection }) {
  const colors = useColors();
  const { width, height, pixelsPerMeter } = projection;
  const blockPixels = 2 ** Math.ceil(Math.log2(MIN_BLOCK_PIXELS / pixelsPerMeter)) * pixelsPerMeter;
  const parkColor = mixColors(colors.fill, colors.success.solid, 0.16);
  return (
    <>
      <Rect width={width} height={height} fill={colors.raised} />
      <G
        transform={`translate(${width / 2} ${height / 2}) rotate(${ROTATION_DEGREES}) scale(${blockPixels / 100})`}
      >
        {listVisibleBlocks(projection, blockPixels).map(({ column, row, x, y }) => {
          const layout = getBlockLayout(column, row);
          return (
            <G key={`${column}:${row}`} transform={`translate(${x * 100} ${y * 100})`}>
              <Rect
                x={6}
                y={6}
                width={88}
                height={88}
                rx={6}
                fill={layout ? colors.fill : parkColor}
              />
              {!!layout && <Path d={layout} fill={colors.fillStrong} />}
            </G>
          );
        })}
      </G>
    </>
  );
}
