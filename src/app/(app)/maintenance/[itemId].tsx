import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ItemFormScreen } from '@/components/maintenance/item-form-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useDatabase } from '@/lib/database/database';
import { readItem } from '@/lib/maintenance/queries';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function EditMaintenanceItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const database = useDatabase();
  const [item] = useState(() => readItem(database, itemId));
  const vehicle = useVehicle(item?.vehicleId);
  if (!vehicle) return <NotFoundScreen />;
  return <ItemFormScreen vehicle={vehicle} original={item} />;
}
