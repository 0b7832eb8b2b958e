import { Stack } from 'expo-router';

import { LocationContext, useLocationTracking } from '@/lib/parking/use-location';

export default function ParkingLayout() {
  const location = useLocationTracking();
  return (
    <LocationContext value={location}>
      <Stack screenOptions={{ headerShown: false }} />
    </LocationContext>
  );
}
