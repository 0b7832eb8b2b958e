import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function RecallCheckAction({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  return (
    <VehicleActionButton
      icon={ShieldAlert}
      label={t('recalls.vehicleAction')}
      onPress={() => openRecallCheck(vehicle, vehicle.id)}
    />
  );
}
