import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

interface BackdropProps {
  /** #rrggbb */
  color: string;
  /** The position of the horizon, from 0 (top) to 1 (bottom). */
  horizon: number;
}

/** Fills its parent with the gradient behind a vehicle drawing. The top is dark enough for text. */
export function Backdrop({ color, horizon }: BackdropProps) {
  const gradientId = useId();
  const { black, white } = artworkColors;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={mixColors(color, black, 0.55)} />
            <Stop offset={horizon} stopColor={mixColors(color, white, 0.4)} />
            <Stop offset={horizon + 0.002} stopColor={mixColors(color, white, 0.65)} />
            <Stop offset={1} stopColor={mixColors(color, white, 0.48)} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
