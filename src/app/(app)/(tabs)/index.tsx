import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { CreditBadge } from '@/components/credits/credit-badge';
import { EmptyGarage } from '@/components/garage/empty-garage';
import { VehicleGrid } from '@/components/garage/vehicle-grid';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { TabScreen } from '@/components/ui/tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

export default function GarageScreen() {
  const { t } = useLocale();
  const vehicles = useVehicles();
  const isEmpty = vehicles.length === 0;
  return (
    <TabScreen
      title={t('common.tabs.garage')}
      scrollable={isEmpty}
      actions={
        <>
          <SyncIndicator />
          <CreditBadge />
          {!isEmpty && (
            <IconButton
              icon={Plus}
              label={t('garage.addVehicle')}
              variant="primary"
              onPress={() => router.push('/vehicles/add')}
            />
          )}
        </>
      }
    >
      {isEmpty ? <EmptyGarage /> : <VehicleGrid vehicles={vehicles} />}
    </TabScreen>
  );
}
