import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EntryFormScreen } from '@/components/diary/entry-form-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useDatabase } from '@/lib/database/database';
import { readEntry } from '@/lib/diary/queries';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function EditDiaryEntryScreen() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const database = useDatabase();
  const [entry] = useState(() => readEntry(database, entryId));
  const vehicle = useVehicle(entry?.vehicleId);
  if (!vehicle) return <NotFoundScreen />;
  return <EntryFormScreen vehicle={vehicle} original={entry} />;
}
