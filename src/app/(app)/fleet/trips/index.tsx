import { useLocalSearchParams } from 'expo-router';

import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { TripLogScreen } from '@/components/trips/trip-log-screen';
import { getOnlyVehicleId, isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useVehicle, useVehicles } from '@/lib/vehicles/use-vehicles';

export default function TripsScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const organization = useOrganization();
  const fleetVehicles = useVehicles().filter(isFleetVehicle);
  const vehicle = useVehicle(vehicleId ?? getOnlyVehicleId(fleetVehicles));
  if (!organization || (vehicleId && !vehicle)) return <MissingFleetScreen />;
  return <TripLogScreen vehicle={vehicle} />;
}
