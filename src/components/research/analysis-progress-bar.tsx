import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

const ANALYSIS_TIMEOUT_MS = 30_000;
const MAX_PERCENT = 96;

export function AnalysisProgressBar() {
  const { t } = useLocale();
  const styles = useStyles();
  const percent = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  useEffect(() => {
    percent.set(
      withTiming(MAX_PERCENT, {
        duration: ANALYSIS_TIMEOUT_MS,
        easing: Easing.out(Easing.exp),
        // With reduced motion the bar would start full.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [percent]);

  return (
    <View accessible role="progressbar" aria-label={t('research.running')} style={styles.track}>
      <Animated.View style={[styles.bar, barStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.info.solid },
}));
