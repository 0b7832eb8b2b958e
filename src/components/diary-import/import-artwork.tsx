import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';

const { white, documentPaper, documentPrint } = artworkColors;
const SHEET = { x: 30, y: 32, width: 88, height: 112, rx: 6 };
const NOTE_WIDTHS = [26, 18, 28, 14, 24, 20, 27];
const ROW_HEIGHT = 12;

/** A stack of spreadsheets with an arrow to the vehicle. */
export function ImportArtwork({ vehicle }: { vehicle: VehicleAppearance }) {
  const { drawingName, paint, backdrop } = getVehicleArtwork(vehicle);
  return (
    <View aria-hidden style={styles.picture}>
      <Backdrop color={backdrop} horizon={0.76} />
      <VehicleDrawing name={drawingName} paintColor={paint} style={styles.drawing} />
      <Svg viewBox="0 0 360 180" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect {...SHEET} fill={documentPaper} opacity={0.7} transform="rotate(-11 74 130)" />
        <G transform="rotate(-2 74 130)">
          <Rect {...SHEET} fill={white} />
          <Rect x={37} y={39} width={74} height={12} rx={3} fill={documentPrint} />
          {NOTE_WIDTHS.map((noteWidth, index) => (
            <G
              key={index}
              fill={documentPrint}
              transform={`translate(0 ${58 + index * ROW_HEIGHT})`}
            >
              <Rect x={38} width={18} height={4} rx={2} opacity={0.45} />
              <Rect x={61} width={noteWidth} height={4} rx={2} opacity={0.22} />
              <Rect x={96} width={14} height={4} rx={2} opacity={0.8} />
            </G>
          ))}
        </G>
        <G
          fill="none"
          stroke={white}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M130 48 Q178 16 216 50" strokeDasharray="1 7" />
          <Path d="M208 53 L220 54 L219 42" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2, overflow: 'hidden', borderRadius: radius.base },
  drawing: { position: 'absolute', width: '62%', right: '2%', bottom: '13%' },
});
