import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildDrawingSvg, DRAWING_ASPECT_RATIO, type DrawingName } from '@/lib/vehicles/drawings';

interface VehicleDrawingProps {
  name: DrawingName;
  /** #rrggbb */
  paintColor: string;
  /** Sets the width and position; the height follows. */
  style?: StyleProp<ViewStyle>;
}

export function VehicleDrawing({ name, paintColor, style }: VehicleDrawingProps) {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <SvgXml xml={buildDrawingSvg(name, paintColor, idPrefix)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { aspectRatio: DRAWING_ASPECT_RATIO } });
