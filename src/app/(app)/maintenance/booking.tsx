import { useLocalSearchParams } from 'expo-router';

import { BookingFormScreen } from '@/components/maintenance/booking-form-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function VisitBookingScreen() {
  const { vehicleId, visitId } = useLocalSearchParams<{ vehicleId: string; visitId?: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <BookingFormScreen vehicle={vehicle} visitId={visitId} />;
}
