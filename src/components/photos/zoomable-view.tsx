import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MIN_ZOOMED_SCALE = 1.15;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableViewProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Zooms on a pinch or a double tap. It pans only while zoomed, so a parent can scroll otherwise. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => {
      'worklet';
      const staysZoomed = scale.get() >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) scale.set(withTiming(1));
      scheduleOnRN(onZoomChange, staysZoomed);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      'worklet';
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View style={[styles.viewport, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
