import { router } from 'expo-router';

import { VehicleActionButton } from '@/components/vehicles/vehicle-action-button';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function HolidayCheckAction({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  return (
    <VehicleActionButton
      icon={KIND_ICONS.holiday}
      label={t('research.kinds.holiday')}
      onPress={() => router.navigate(`/holiday-check?vehicleId=${vehicle.id}`)}
    />
  );
}
