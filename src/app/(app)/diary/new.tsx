import { useLocalSearchParams } from 'expo-router';

import { EntryFormScreen } from '@/components/diary/entry-form-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { parseEntryDraft } from '@/lib/diary/entry-draft';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function NewDiaryEntryScreen() {
  const params = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(params.vehicleId);
  if (!vehicle) return <NotFoundScreen />;
  return <EntryFormScreen vehicle={vehicle} draft={parseEntryDraft(params)} />;
}
