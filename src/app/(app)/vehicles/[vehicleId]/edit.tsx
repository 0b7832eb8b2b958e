import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { VehicleForm } from '@/components/vehicles/form/vehicle-form';
import { useDatabase } from '@/lib/database/database';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import { updateRecord } from '@/lib/sync/records';
import { useVehicle } from '@/lib/vehicles/use-vehicles';
import type { VehicleValues } from '@/lib/vehicles/vehicle-schema';

export default function EditVehicleScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { t } = useLocale();
  const database = useDatabase();
  const [originalVehicle] = useState(useVehicle(vehicleId));
  if (!originalVehicle) return <NotFoundScreen />;

  const saveVehicle = async (values: VehicleValues) => {
    updateRecord(database, 'vehicle', originalVehicle, values);
    navigateBack();
  };

  return (
    <VehicleForm
      title={t('profile.edit')}
      draft={{ values: originalVehicle }}
      lastMileageKm={originalVehicle.highestMileageKm}
      onSave={saveVehicle}
    />
  );
}
