import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/radius';
import { createThemedStyles, useThemeName } from '@/theme/use-theme';

/** Fills a pill-shaped parent with the platform's translucent material. */
export function Glass() {
  const styles = useStyles();
  const themeName = useThemeName();
  if (isLiquidGlassAvailable()) return <GlassView style={styles.pill} />;
  return (
    <BlurView tint={themeName} style={[styles.pill, styles.clipped]}>
      <View style={[styles.pill, styles.tint]} />
    </BlurView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { ...StyleSheet.absoluteFill, borderRadius: radius.full },
  clipped: { overflow: 'hidden' },
  tint: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.glass },
}));
