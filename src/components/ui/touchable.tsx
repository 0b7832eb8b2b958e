import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and the app's one press animation. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? motion.disabledOpacity : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, motion.pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressInMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressOutMs }))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
