import type { MapViewProps } from '@/services/map-view';
import { useColors } from '@/theme/use-theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { MapLegend } from './map-legend';
import { createProjection, type Size } from './projection';
import { StreetGrid } from './street-grid';

const POINT_STYLE = { position: 'absolute', width: 0, height: 0, alignItems: 'center' } as const;

export function MapDrawing({
  fix,
  spot,
  userMarker,
  spotPin,
  size,
}: MapViewProps & { size: Size }) {
  const accentColor = useColors().info.solid;
  const projection = createProjection([fix, spot], size);
  const userPoint = fix && projection.projectPoint(fix);
  const spotPoint = spot && projection.projectPoint(spot);
  const accuracyRadius = (fix?.accuracyMeters ?? 0) * projection.pixelsPerMeter;
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <StreetGrid projection={projection} />
        {userPoint && (
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={accuracyRadius}
            fill={accentColor}
            opacity={0.15}
          />
        )}
        {userPoint && spotPoint && (
          <Line
            x1={spotPoint.x}
            y1={spotPoint.y}
            x2={userPoint.x}
            y2={userPoint.y}
            stroke={accentColor}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="0.1 9"
          />
        )}
      </Svg>
      {userPoint && (
        <View style={[styles.user, { left: userPoint.x, top: userPoint.y }]}>{userMarker}</View>
      )}
      {spotPoint && (
        <View style={[styles.pin, { left: spotPoint.x, top: spotPoint.y }]}>{spotPin}</View>
      )}
      <MapLegend pixelsPerMeter={projection.pixelsPerMeter} />
    </>
  );
}

const styles = StyleSheet.create({
  // Each box has no size, so its child overflows around the point.
  user: { ...POINT_STYLE, justifyContent: 'center' },
  pin: { ...POINT_STYLE, justifyContent: 'flex-end' },
});
