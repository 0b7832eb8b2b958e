import type { LocationAccess, LocationFix } from '@/services/location';

const MAX_GOOD_ACCURACY_METERS = 30;
const MAX_FRESH_AGE_MS = 30_000;
/** An older fix is more likely a cached one from elsewhere than the car park's entrance. */
const MAX_USABLE_AGE_MS = 600_000;

type LocationStatus =
  'denied' | 'disabled' | 'searching' | 'unavailable' | 'stale' | 'weak' | 'good';

export interface CurrentLocation {
  status: LocationStatus;
  /** Set if the status is stale, weak or good. */
  fix: LocationFix | null;
}

export interface LocationReading {
  access: LocationAccess;
  fix: LocationFix | null;
  hasSearchTimedOut: boolean;
}

export function classifyLocation(
  { access, fix, hasSearchTimedOut }: LocationReading,
  currentTimeMs: number,
): CurrentLocation {
  if (access === 'denied' || access === 'disabled') return { status: access, fix: null };
  const ageMs = fix ? currentTimeMs - fix.timestampMs : Infinity;
  if (ageMs <= MAX_FRESH_AGE_MS) {
    const isAccurate = (fix?.accuracyMeters ?? Infinity) <= MAX_GOOD_ACCURACY_METERS;
    return { status: isAccurate ? 'good' : 'weak', fix };
  }
  if (!hasSearchTimedOut) return { status: 'searching', fix: null };
  if (ageMs <= MAX_USABLE_AGE_MS) return { status: 'stale', fix };
  return { status: 'unavailable', fix: null };
}
