import { useLocalSearchParams } from 'expo-router';

import { CompletionFormScreen } from '@/components/maintenance/completion-form-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function VisitCompletionScreen() {
  const params = useLocalSearchParams<{ vehicleId: string; visitId?: string; itemId?: string }>();
  const vehicle = useVehicle(params.vehicleId);
  if (!vehicle) return <NotFoundScreen />;
  return <CompletionFormScreen vehicle={vehicle} selection={params} />;
}
