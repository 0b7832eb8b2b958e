import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/button';
import type { VehicleTabProps } from '@/components/vehicles/vehicle-screen';
import { VehicleTabScreen } from '@/components/vehicles/vehicle-tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { canEditVehicle } from '@/lib/vehicles/permissions';

import { MaintenancePlanView } from './maintenance-plan-view';

export function MaintenanceTab({ vehicle, tabStrip }: VehicleTabProps) {
  const { t } = useLocale();
  const addButton = (
    <Button
      label={t('maintenance.addItem')}
      icon={Plus}
      onPress={() =>
        router.navigate({ pathname: '/maintenance/new', params: { vehicleId: vehicle.id } })
      }
    />
  );
  return (
    <VehicleTabScreen
      vehicle={vehicle}
      tabStrip={tabStrip}
      footer={canEditVehicle(vehicle) && addButton}
    >
      <MaintenancePlanView vehicle={vehicle} />
    </VehicleTabScreen>
  );
}
