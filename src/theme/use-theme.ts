import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { artworkColors, type Colors, type Status, themes } from './colors';
import { sizes } from './sizes';

export type Tone = 'default' | 'muted' | 'onPrimary' | 'onArtwork' | Status;

export function useThemeName(): keyof typeof themes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return themes[useThemeName()];
}

/** Returns the color of text and icons for a tone. */
export function useToneColor(tone: Tone): string {
  const colors = useColors();
  if (tone === 'default') return colors.text;
  if (tone === 'muted') return colors.textMuted;
  if (tone === 'onPrimary') return colors.onPrimary;
  if (tone === 'onArtwork') return artworkColors.white;
  return colors[tone].text;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}

export function useIsWideTablet(): boolean {
  return useWindowDimensions().width >= sizes.wideTabletBreakpoint;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
