import { useLocalSearchParams } from 'expo-router';

import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { TripFormScreen } from '@/components/trips/trip-form-screen';
import { useRetainedVehicle } from '@/lib/fleet/fleet-vehicles';

export default function NewTripScreen() {
  const { vehicleId, tripId } = useLocalSearchParams<{ vehicleId: string; tripId?: string }>();
  const vehicle = useRetainedVehicle(vehicleId);
  if (!vehicle) return <MissingFleetScreen />;
  return <TripFormScreen vehicle={vehicle} tripId={tripId} />;
}
