import { useLocalSearchParams } from 'expo-router';

import { CompletionFormScreen } from '@/components/maintenance/completion-form-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function VisitCompletionScreen() {
  const params = useLocalSearchParams<{ vehicleId: string; visitId?: string; itemId?: string }>();
  const vehicle = useVehicle(params.vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <CompletionFormScreen vehicle={vehicle} selection={params} />;
}
