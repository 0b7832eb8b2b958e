import { useLocalSearchParams } from 'expo-router';

import { EntryFormScreen } from '@/components/diary/entry-form-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { parseEntryDraft } from '@/lib/diary/entry-draft';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function NewDiaryEntryScreen() {
  const params = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(params.vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <EntryFormScreen vehicle={vehicle} draft={parseEntryDraft(params)} />;
}
