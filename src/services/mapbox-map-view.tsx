/** Only device-services.ts may import this: the import throws without Mapbox's native code. */
import Mapbox from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { useColors, useThemeName } from '@/theme/use-theme';

import type { Coordinates } from './location';
import { buildCircle, getMapBounds, MAP_PADDING } from './map-geometry';
import type { MapViewProps } from './map-view';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const CAMERA_ANIMATION_MS = 600;
const CAMERA_PADDING = {
  paddingTop: MAP_PADDING.top,
  paddingBottom: MAP_PADDING.bottom,
  paddingLeft: MAP_PADDING.horizontal,
  paddingRight: MAP_PADDING.horizontal,
};
const PIN_ANCHOR = { x: 0.5, y: 1 };

async function initializeMapbox(): Promise<true> {
  // On Android, setTelemetryEnabled creates a native map, which needs the token.
  await Mapbox.setAccessToken(Constants.expoConfig?.extra?.mapboxAccessToken);
  Mapbox.setTelemetryEnabled(false);
  return true;
}

function toPosition({ longitude, latitude }: Coordinates): [number, number] {
  return [longitude, latitude];
}

export function MapboxMapView(props: MapViewProps) {
  const { fix, spot, userMarker, spotPin, language, isFollowing, onGesture } = props;
  const themeName = useThemeName();
  const accentColor = useColors().info.solid;
  const { isSuccess: isInitialized } = useQuery({
    queryKey: ['mapbox'],
    queryFn: initializeMapbox,
    staleTime: Infinity,
  });
  if (!isInitialized) return null;

  const { northEast, southWest } = getMapBounds([fix, spot]);
  const cameraStop = {
    bounds: { ne: toPosition(northEast), sw: toPosition(southWest) },
    padding: CAMERA_PADDING,
  };

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[themeName]}
      localizeLabels={{ locale: language }}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Android cannot clip a SurfaceView to rounded corners.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive) onGesture();
      }}
    >
      {isFollowing && (
        <Mapbox.Camera
          {...cameraStop}
          defaultSettings={cameraStop}
          animationDuration={CAMERA_ANIMATION_MS}
        />
      )}
      {!!fix?.accuracyMeters && (
        <Mapbox.ShapeSource
          id="accuracy"
          shape={{
            type: 'Polygon',
            coordinates: [buildCircle(fix, fix.accuracyMeters).map(toPosition)],
          }}
        >
          <Mapbox.FillLayer id="accuracy" style={{ fillColor: accentColor, fillOpacity: 0.15 }} />
        </Mapbox.ShapeSource>
      )}
      {fix && spot && (
        <Mapbox.ShapeSource
          id="direct-line"
          shape={{ type: 'LineString', coordinates: [fix, spot].map(toPosition) }}
        >
          <Mapbox.LineLayer
            id="direct-line"
            style={{
              lineColor: accentColor,
              lineWidth: 4,
              lineCap: 'round',
              lineDasharray: [0, 2],
            }}
          />
        </Mapbox.ShapeSource>
      )}
      {/* LocationPuck would run its own location updates, also while the tab is hidden. */}
      {fix && (
        <Mapbox.MarkerView coordinate={toPosition(fix)} allowOverlap>
          {userMarker}
        </Mapbox.MarkerView>
      )}
      {spot && (
        <Mapbox.MarkerView coordinate={toPosition(spot)} anchor={PIN_ANCHOR} allowOverlap>
          {spotPin}
        </Mapbox.MarkerView>
      )}
    </Mapbox.MapView>
  );
}
