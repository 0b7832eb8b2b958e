import { useLocalSearchParams } from 'expo-router';

import { HolidayStartScreen } from '@/components/holiday-check/holiday-start-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function HolidayCheckScreen() {
  const vehicle = useVehicle(useLocalSearchParams<{ vehicleId?: string }>().vehicleId);
  return vehicle ? <HolidayStartScreen vehicle={vehicle} /> : <MissingVehicleScreen />;
}
