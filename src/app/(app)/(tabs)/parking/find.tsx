import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { FindScreen } from '@/components/parking/find-screen';
import { closeFindScreen } from '@/lib/parking/navigation';
import { findSpot } from '@/lib/parking/spots';
import { useSpots } from '@/lib/parking/use-spots';

export default function FindRoute() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const spot = findSpot(useSpots(), vehicleId ?? null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !spot) closeFindScreen();
  }, [isFocused, spot]);
  return spot && <FindScreen spot={spot} />;
}
