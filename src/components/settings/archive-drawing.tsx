import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

const { black, blueBackdrop, gold, ink, silverPaint, white } = artworkColors;
const DARK_GOLD = mixColors(gold, black, 0.28);

/** A folder with a zipper that holds a document and a photo. */
export function ArchiveDrawing() {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 0 64 64">
        <Ellipse cx={32} cy={60} rx={31} ry={2.5} fill={black} opacity={0.25} />
        <Path d="M3 21a3 3 0 0 1 3-3h52a3 3 0 0 1 3 3v30H3z" fill={DARK_GOLD} />
        <G transform="rotate(-7 20 22)">
          <Rect x={8} y={3} width={25} height={36} rx={1.5} fill={white} />
          <Path d="M12 9h9" stroke={blueBackdrop} strokeWidth={2} />
          <Path d="M12 15h17M12 20h17M12 25h17M12 30h17" stroke={silverPaint} strokeWidth={2} />
        </G>
        <G transform="rotate(7 42 22)">
          <Rect x={25} y={9} width={33} height={27} rx={1.5} fill={silverPaint} />
          <Rect x={27} y={11} width={29} height={19} fill={blueBackdrop} />
          <Path d="M30 25v-4l3-4h10l5 4 5 1.5V25z" fill={white} />
          <Path d="M32.5 21l1.7-2.8h8.3L46 21z" fill={ink} />
          <Circle cx={35} cy={25} r={2.2} fill={ink} />
          <Circle cx={48} cy={25} r={2.2} fill={ink} />
        </G>
        <Path
          d="M1 31a3 3 0 0 1 3-3h15l5 5h36a3 3 0 0 1 3 3l-2 21q0 3-3 3H6q-3 0-3-3z"
          fill={gold}
        />
        <Path d="M47 33v12M50 34.5v11" stroke={DARK_GOLD} strokeWidth={3} strokeDasharray="1.5" />
        <Rect x={45} y={44} width={7} height={11} rx={3} fill={white} />
        <Circle cx={48.5} cy={51.5} r={1.5} fill={DARK_GOLD} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { width: '100%', aspectRatio: 1 } });
