import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';

import { useIsAppInForeground } from '@/lib/connectivity';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import type { LocationAccess, LocationFix } from '@/services/location';
import { useServices } from '@/services/services';

import { classifyLocation, type CurrentLocation } from './location-status';

const SEARCH_TIMEOUT_MS = 6000;
const STATUS_INTERVAL_MS = 3000;

/** Sensors run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInForeground() && isFocused;
}

function useLocationAccess(): LocationAccess {
  const { location } = useServices();
  // Android's prompt sends the app to the background, so useIsScreenVisible would repeat it.
  const isFocused = useIsFocused();
  const { data: access, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: location.getAccess,
    enabled: isFocused,
    // No event reports a change in the quick settings.
    refetchInterval: STATUS_INTERVAL_MS,
  });
  useEffect(() => {
    if (isFocused) void location.requestPermission().then(() => refetch());
  }, [isFocused, location, refetch]);
  return access ?? 'undetermined';
}

/** The value for LocationContext. It follows the position while the screen is visible. */
export function useLocationTracking(): CurrentLocation {
  const { location } = useServices();
  const access = useLocationAccess();
  const isVisible = useIsScreenVisible();
  const currentTime = useCurrentTime(STATUS_INTERVAL_MS);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasSearchTimedOut, setHasSearchTimedOut] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setHasSearchTimedOut(true), SEARCH_TIMEOUT_MS);
    const unsubscribe = access === 'granted' ? location.watchPosition(setFix) : null;
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
      setFix(null);
      setHasSearchTimedOut(false);
    };
  }, [access, isVisible, location]);

  return classifyLocation({ access, fix, hasSearchTimedOut }, currentTime.getTime());
}

export const LocationContext = createContext<CurrentLocation>({ status: 'searching', fix: null });

export function useCurrentLocation(): CurrentLocation {
  return use(LocationContext);
}
