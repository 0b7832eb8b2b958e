import type { Coordinates } from '@/services/location';
import { getMapBounds, MAP_PADDING } from '@/services/map-geometry';

const METERS_PER_DEGREE = 111_320;

export interface Size {
  width: number;
  height: number;
}

export interface Projection extends Size {
  pixelsPerMeter: number;
  /** The pixel position of a fixed point on the ground. */
  origin: { x: number; y: number };
  projectPoint(point: Coordinates): { x: number; y: number };
}

/** An equirectangular projection with north at the top that fits the points into size. */
export function createProjection(points: (Coordinates | null)[], size: Size): Projection {
  const { northEast, southWest } = getMapBounds(points);
  const reference = {
    latitude: Number(southWest.latitude.toFixed(1)),
    longitude: Number(southWest.longitude.toFixed(1)),
  };
  const longitudeScale = Math.cos((reference.latitude * Math.PI) / 180);
  const convertToMeters = ({ latitude, longitude }: Coordinates) => ({
    x: (longitude - reference.longitude) * METERS_PER_DEGREE * longitudeScale,
    y: (reference.latitude - latitude) * METERS_PER_DEGREE,
  });

  const { x: right, y: top } = convertToMeters(northEast);
  const { x: left, y: bottom } = convertToMeters(southWest);
  const innerWidth = size.width - 2 * MAP_PADDING.horizontal;
  const innerHeight = size.height - MAP_PADDING.top - MAP_PADDING.bottom;
  const pixelsPerMeter = Math.min(innerWidth / (right - left), innerHeight / (bottom - top));
  const origin = {
    x: (size.width - (left + right) * pixelsPerMeter) / 2,
    y: MAP_PADDING.top + (innerHeight - (top + bottom) * pixelsPerMeter) / 2,
  };

  function projectPoint(point: Coordinates) {
    const { x, y } = convertToMeters(point);
    return { x: origin.x + x * pixelsPerMeter, y: origin.y + y * pixelsPerMeter };
  }
  return { ...size, pixelsPerMeter, origin, projectPoint };
}
