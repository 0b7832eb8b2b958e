import { View } from 'react-native';
import Svg, { Ellipse, Text as SvgText } from 'react-native-svg';

import type { CountryCode } from '@/lib/tools/travel/countries';
import { artworkColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const REGISTRATION_CODES: Record<CountryCode, string> = {
  at: 'A',
  be: 'B',
  ch: 'CH',
  cz: 'CZ',
  dk: 'DK',
  es: 'E',
  fr: 'F',
  hr: 'HR',
  hu: 'H',
  it: 'I',
  lu: 'L',
  nl: 'NL',
  pl: 'PL',
  si: 'SLO',
};

/** The oval with the international vehicle registration code of country. */
export function CountrySticker({ country }: { country: CountryCode }) {
  const { white, ink } = artworkColors;
  return (
    <View aria-hidden>
      <Svg width={56} height={38} viewBox="-28 -19 56 38">
        <Ellipse rx={28} ry={19} fill={white} />
        <Ellipse rx={25} ry={16} fill="none" stroke={ink} strokeWidth={1.5} />
        <SvgText y={6} fill={ink} fontFamily={fontFamilies.bold} fontSize={17} textAnchor="middle">
          {REGISTRATION_CODES[country]}
        </SvgText>
      </Svg>
    </View>
  );
}
