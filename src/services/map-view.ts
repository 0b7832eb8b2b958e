import type { ReactElement } from 'react';

import type { Coordinates, LocationFix } from './location';

/** The map fills its parent. At least one of the two points is set. */
export interface MapViewProps {
  fix: LocationFix | null;
  spot: Coordinates | null;
  /** Centered on fix. */
  userMarker: ReactElement;
  /** The center of its bottom edge lies on spot. */
  spotPin: ReactElement;
  language: 'de' | 'en';
  /** Keeps both points in view. */
  isFollowing: boolean;
  /** The user pans or zooms. */
  onGesture(): void;
}
