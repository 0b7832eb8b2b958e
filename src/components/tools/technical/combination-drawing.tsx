import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Row } from '@/components/ui/row';
import { artworkColors } from '@/theme/colors';

import { TYRE_COLOR, Wheel } from './wheel';

const CARAVAN_WIDTH = 200;
const CARAVAN_HEIGHT = 100;

/** A car that tows a caravan. */
export function CombinationDrawing() {
  const { silverPaint, brand, blueBackdrop } = artworkColors;
  return (
    <Row aria-hidden gap="none" align="flex-end">
      <VehicleDrawing name="suv" paintColor={blueBackdrop} style={styles.car} />
      <View style={styles.caravan}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CARAVAN_WIDTH} ${CARAVAN_HEIGHT}`}>
          <Rect y={76} width={60} height={3} rx={1.5} fill={TYRE_COLOR} />
          <Path d="M30 80V48Q32 6 68 6H176Q198 6 198 30V74Q198 80 192 80Z" fill={silverPaint} />
          <Rect x={30} y={54} width={168} height={5} fill={blueBackdrop} />
          <Rect x={56} y={20} width={46} height={24} rx={6} fill={brand} />
          <Rect x={112} y={20} width={30} height={24} rx={6} fill={brand} />
          <Rect x={156} y={18} width={26} height={58} rx={5} fill={silverPaint} stroke={brand} />
          <Rect x={162} y={24} width={14} height={20} rx={3} fill={brand} />
          <Wheel x={116} groundY={94} tyreRadius={14} rimRadius={9} />
        </Svg>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The drawings face right.
  car: { width: '52%', transform: [{ scaleX: -1 }] },
  caravan: { width: '50%', marginLeft: '-2%', aspectRatio: CARAVAN_WIDTH / CARAVAN_HEIGHT },
});
