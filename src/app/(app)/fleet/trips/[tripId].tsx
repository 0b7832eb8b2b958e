import { useLocalSearchParams } from 'expo-router';

import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { TripDetailScreen } from '@/components/trips/trip-detail-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function TripScreen() {
  const { vehicleId, tripId } = useLocalSearchParams<{ vehicleId: string; tripId: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingFleetScreen />;
  return <TripDetailScreen vehicle={vehicle} tripId={tripId} />;
}
