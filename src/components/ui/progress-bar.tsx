import { View } from 'react-native';

import { radius } from '@/theme/radius';
import { createThemedStyles, useColors } from '@/theme/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = color ?? colors.info.solid;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radius.full },
}));
