import { useLocalSearchParams } from 'expo-router';

import { CustomFieldForm } from '@/components/vehicles/custom-field-form';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { useCustomFields } from '@/lib/vehicles/use-custom-fields';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function CustomFieldScreen() {
  const { vehicleId, fieldId } = useLocalSearchParams<{ vehicleId: string; fieldId?: string }>();
  const vehicle = useVehicle(vehicleId);
  const field = useCustomFields(vehicleId).find(({ id }) => id === fieldId);
  if (!vehicle) return <MissingVehicleScreen />;
  return <CustomFieldForm vehicleId={vehicleId} field={field} />;
}
