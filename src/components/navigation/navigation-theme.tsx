import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useColors, useThemeName } from '@/theme/use-theme';

/** Gives the status bar and the surface behind screen transitions the app's colors. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const { page } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page } }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
