import { computeDestinationPoint, getBounds } from 'geolib';

import type { Coordinates } from './location';

const MIN_VISIBLE_RADIUS_METERS = 50;
const CIRCLE_SEGMENT_COUNT = 36;

/** Leaves room for the pin above a point, and for the attribution below it. */
export const MAP_PADDING = { top: 64, bottom: 32, horizontal: 48 };

/** Returns a closed ring: the last point equals the first. */
export function buildCircle(center: Coordinates, radiusMeters: number): Coordinates[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    computeDestinationPoint(center, radiusMeters, ((index * 360) / CIRCLE_SEGMENT_COUNT) % 360),
  );
}

/** Returns the area that shows each point with its surroundings. */
export function getMapBounds(points: (Coordinates | null)[]) {
  const { minLat, maxLat, minLng, maxLng } = getBounds(
    points.flatMap((point) => (point ? buildCircle(point, MIN_VISIBLE_RADIUS_METERS) : [])),
  );
  return {
    northEast: { latitude: maxLat, longitude: maxLng },
    southWest: { latitude: minLat, longitude: minLng },
  };
}
