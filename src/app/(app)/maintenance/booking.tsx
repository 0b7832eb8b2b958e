import { useLocalSearchParams } from 'expo-router';

import { BookingFormScreen } from '@/components/maintenance/booking-form-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function VisitBookingScreen() {
  const { vehicleId, visitId } = useLocalSearchParams<{ vehicleId: string; visitId?: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <NotFoundScreen />;
  return <BookingFormScreen vehicle={vehicle} visitId={visitId} />;
}
