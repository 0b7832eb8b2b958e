import type { MapViewProps } from '@/services/map-view';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapDrawing } from './map-drawing';
import type { Size } from './projection';

/** Replaces Mapbox where its native code is missing. Both points are drawn to scale. */
export function SchematicMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size.width > 0 && <MapDrawing {...props} size={size} />}
    </View>
  );
}
