import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '@/services/services';

import { unwrapAngle } from './guidance';
import { useIsScreenVisible } from './use-location';

/** The smoothed compass heading in degrees. It stays 0 on a device without a compass. */
export function useHeading(): SharedValue<number> {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  const heading = useSharedValue(0);
  useEffect(() => {
    if (!isVisible) return;
    let targetDegrees = heading.get();
    return location.watchHeading((degrees) => {
      targetDegrees = unwrapAngle(targetDegrees, degrees);
      heading.set(withSpring(targetDegrees));
    });
  }, [heading, isVisible, location]);
  return heading;
}
