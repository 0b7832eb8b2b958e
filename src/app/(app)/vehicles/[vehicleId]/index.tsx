import { useLocalSearchParams } from 'expo-router';

import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { VehicleTabs } from '@/components/vehicles/vehicle-tabs';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function VehicleDetailScreen() {
  const { vehicleId, tab } = useLocalSearchParams<{ vehicleId: string; tab?: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <VehicleTabs vehicle={vehicle} selectedName={tab} />;
}
