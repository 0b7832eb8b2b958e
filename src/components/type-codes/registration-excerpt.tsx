import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { artworkColors, stickerColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const CELL_BORDERS = 'M12 30h296v56H12zM12 60h296M28 30v56M104 30v56M126 30v56M178 30v30M200 30v30';
const FIELD_NUMBERS = [
  { text: 'B', x: 20, y: 48 },
  { text: '2.1', x: 115, y: 48 },
  { text: '2.2', x: 189, y: 48 },
  { text: 'J', x: 20, y: 76 },
  { text: '4', x: 115, y: 76 },
];

/** The top of a German registration document, with the HSN and the TSN highlighted. */
export function RegistrationExcerpt() {
  const { documentPaper, documentPrint, ink } = artworkColors;
  return (
    <View aria-hidden style={styles.excerpt}>
      <Svg width="100%" height="100%" viewBox="0 0 320 98">
        <Rect width={320} height={98} rx={8} fill={documentPaper} />
        <Path d={CELL_BORDERS} fill="none" stroke={documentPrint} strokeWidth={0.6} />
        <Rect x={130} y={34} width={44} height={22} rx={4} fill={stickerColors.yellow} />
        <Rect x={204} y={34} width={36} height={22} rx={4} fill={stickerColors.yellow} />
        <G fill={documentPrint} fontFamily={fontFamilies.semibold} fontSize={10}>
          <SvgText x={12} y={20}>
            Zulassungsbescheinigung Teil I
          </SvgText>
          {FIELD_NUMBERS.map(({ text, x, y }) => (
            <SvgText key={text} x={x} y={y} textAnchor="middle">
              {text}
            </SvgText>
          ))}
        </G>
        <G fill={documentPrint} fontFamily={fontFamilies.condensed} fontSize={15} opacity={0.55}>
          <SvgText x={35} y={50}>
            14.03.2019
          </SvgText>
          <SvgText x={243} y={50}>
            00042 7
          </SvgText>
          <SvgText x={35} y={78}>
            M1
          </SvgText>
          <SvgText x={134} y={78}>
            AC
          </SvgText>
        </G>
        <G fill={ink} fontFamily={fontFamilies.condensed} fontSize={18} textAnchor="middle">
          <SvgText x={152} y={51}>
            0603
          </SvgText>
          <SvgText x={222} y={51}>
            CED
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ excerpt: { width: '100%', aspectRatio: 320 / 98 } });
