import {
  amber,
  amberDark,
  blackA,
  blue,
  blueDark,
  gray,
  grayDark,
  green,
  greenDark,
  red,
  redDark,
  whiteA,
} from '@radix-ui/colors';

import { mixColors } from './mix-colors';

export type Status = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

function buildGrayRoles(scale: typeof gray) {
  return {
    page: scale.gray1,
    fill: scale.gray3,
    fillStrong: scale.gray5,
    separator: scale.gray4,
    border: scale.gray6,
    borderStrong: scale.gray8,
    text: scale.gray12,
    textMuted: scale.gray11,
    primary: scale.gray12,
    onPrimary: scale.gray1,
    neutral: { fill: scale.gray3, solid: scale.gray8, text: scale.gray11 },
  };
}

/** In the light scales, step 11 has a contrast below 4.5:1 on step 3. */
function darkenText(step11: string, step12: string): string {
  return mixColors(step11, step12, 0.15);
}

const lightColors = {
  ...buildGrayRoles(gray),
  raised: gray.gray1,
  glass: whiteA.whiteA12,
  shadow: blackA.blackA2,
  scrim: blackA.blackA6,
  success: {
    fill: green.green3,
    solid: green.green9,
    text: darkenText(green.green11, green.green12),
  },
  warning: {
    fill: amber.amber3,
    solid: amber.amber9,
    text: darkenText(amber.amber11, amber.amber12),
  },
  danger: { fill: red.red3, solid: red.red9, text: darkenText(red.red11, red.red12) },
  info: { fill: blue.blue3, solid: blue.blue9, text: darkenText(blue.blue11, blue.blue12) },
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...buildGrayRoles(grayDark),
  raised: grayDark.gray2,
  glass: `${grayDark.gray2}f2`,
  shadow: blackA.blackA6,
  scrim: blackA.blackA9,
  success: { fill: greenDark.green3, solid: greenDark.green9, text: greenDark.green11 },
  warning: { fill: amberDark.amber3, solid: amberDark.amber9, text: amberDark.amber11 },
  danger: { fill: redDark.red3, solid: redDark.red9, text: redDark.red11 },
  info: { fill: blueDark.blue3, solid: blueDark.blue9, text: blueDark.blue11 },
};

export const themes = { light: lightColors, dark: darkColors };

/** Pictures, and whatever lies on them, look the same in both themes. */
export const artworkColors = {
  brand: '#1b2a45',
  blueBackdrop: '#3a5a94',
  greenBackdrop: '#3f6457',
  navyBackdrop: '#061c52',
  documentPaper: '#e2efdf',
  documentPrint: '#3d6b4a',
  plateBlue: '#0b3ea8',
  silverPaint: '#e4e6ea',
  gold: '#e2b04a',
  white: '#ffffff',
  black: '#000000',
  ink: gray.gray12,
};

export const stickerColors = {
  blue: '#4a9be0',
  yellow: '#f5d90a',
  brown: '#b9835a',
  pink: '#e9a9bb',
  green: '#62b84a',
  orange: '#f08a24',
};
