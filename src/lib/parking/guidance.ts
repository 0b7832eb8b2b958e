import { getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from '@/services/location';

/** Within this distance, GPS noise determines the bearing. */
const ARRIVAL_DISTANCE_METERS = 8;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface Guidance {
  distanceMeters: number;
  /** Clockwise from north. */
  bearingDegrees: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  hasArrived: boolean;
}

export function calculateGuidance(origin: Coordinates, destination: Coordinates): Guidance {
  const distanceMeters = getDistance(origin, destination);
  const bearingDegrees = getGreatCircleBearing(origin, destination);
  const pointIndex = Math.round((bearingDegrees / 360) * COMPASS_POINTS.length);
  return {
    distanceMeters,
    bearingDegrees,
    compassPoint: COMPASS_POINTS[pointIndex] ?? 'n',
    hasArrived: distanceMeters <= ARRIVAL_DISTANCE_METERS,
  };
}

/** Returns the equivalent of targetDegrees that is at most half a turn from currentDegrees. */
export function unwrapAngle(currentDegrees: number, targetDegrees: number): number {
  return targetDegrees + 360 * Math.round((currentDegrees - targetDegrees) / 360);
}
