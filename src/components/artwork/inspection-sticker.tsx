import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { MONTH_NUMBERS, type CalendarDate } from '@/lib/dates/calendar-date';
import { getStickerColorName } from '@/lib/vehicles/inspection';
import { artworkColors, stickerColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const DEGREES_PER_MONTH = 30;
// The two black segments on the rim, on either side of the 12.
const DECEMBER_MARKS = 'M-32.5-32.5A46 46 0 0 1-11.1-44.6M11.1-44.6A46 46 0 0 1 32.5-32.5';

interface InspectionStickerProps {
  dueDate: CalendarDate;
  size: number;
}

/** The German HU sticker: the year in its center and color, and the due month at the top. */
export function InspectionSticker({ dueDate, size }: InspectionStickerProps) {
  const date = parseISO(dueDate);
  const dueMonth = date.getMonth() + 1;
  const color = stickerColors[getStickerColorName(date.getFullYear())];
  const { ink } = artworkColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-53 -53 106 106">
        <Circle r={53} fill={color} />
        <Circle r={49} fill={color} stroke={ink} strokeWidth={2} />
        <Circle r={20} fill="none" stroke={ink} strokeWidth={2} />
        <SvgText
          y={9}
          fill={ink}
          fontFamily={fontFamilies.condensed}
          fontSize={26}
          textAnchor="middle"
        >
          {dueDate.slice(2, 4)}
        </SvgText>
        {MONTH_NUMBERS.map((month) => (
          <G key={month} transform={`rotate(${(dueMonth - month) * DEGREES_PER_MONTH})`}>
            <SvgText
              y={-29}
              fill={ink}
              fontFamily={fontFamilies.condensed}
              fontSize={16}
              textAnchor="middle"
            >
              {month}
            </SvgText>
            {month === 12 && <Path d={DECEMBER_MARKS} fill="none" stroke={ink} strokeWidth={6} />}
          </G>
        ))}
      </Svg>
    </View>
  );
}
