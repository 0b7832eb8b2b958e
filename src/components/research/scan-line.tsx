import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

const SWEEP_DURATION_MS = 1400;
const MAX_OFFSET = 100;

/** A line that moves left and right of its parent's center. */
export function ScanLine() {
  const styles = useStyles();
  const offset = useSharedValue(-MAX_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    offset.set(withRepeat(withTiming(MAX_OFFSET, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offset]);
  return <Animated.View style={[styles.line, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: '50%',
    width: 3,
    borderRadius: radius.full,
    backgroundColor: colors.info.solid,
    boxShadow: `0 0 12px 2px ${colors.info.solid}`,
  },
}));
