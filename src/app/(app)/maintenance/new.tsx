import { useLocalSearchParams } from 'expo-router';

import { ItemFormScreen } from '@/components/maintenance/item-form-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { parseItemDraft } from '@/lib/maintenance/item-form';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function NewMaintenanceItemScreen() {
  const params = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(params.vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <ItemFormScreen vehicle={vehicle} draft={parseItemDraft(params)} />;
}
