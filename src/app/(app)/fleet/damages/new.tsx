import { useLocalSearchParams } from 'expo-router';

import { DamageFormScreen } from '@/components/damages/damage-form-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useRetainedVehicle } from '@/lib/fleet/fleet-vehicles';

export default function NewDamageScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useRetainedVehicle(vehicleId);
  if (!vehicle) return <MissingFleetScreen />;
  return <DamageFormScreen vehicle={vehicle} />;
}
