import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { CreditBadge } from '@/components/credits/credit-badge';
import { FleetGarage } from '@/components/fleet/fleet-garage';
import { GarageScopeSwitch } from '@/components/fleet/garage-scope-switch';
import { PersonalGarage } from '@/components/garage/personal-garage';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { TabScreen } from '@/components/ui/tab-screen';
import { isFleetVehicle } from '@/lib/fleet/fleet-vehicles';
import { useAddsToFleet, useGarageScope } from '@/lib/fleet/garage-scope';
import { useFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { requestSync } from '@/lib/sync/sync-store';
import { useVehicles } from '@/lib/vehicles/use-vehicles';

export default function GarageScreen() {
  const { t } = useLocale();
  const fleet = useFleet();
  const { scope } = useGarageScope();
  const addsToFleet = useAddsToFleet();
  const organization = scope === 'fleet' ? fleet?.organization : null;
  const vehicles = useVehicles().filter(
    (vehicle) => isFleetVehicle(vehicle) === (scope === 'fleet'),
  );
  const hasGrid = organization
    ? organization.role === 'admin' && vehicles.length > 0
    : vehicles.length > 1;
  return (
    <TabScreen
      title={t('common.tabs.garage')}
      scrollable={!hasGrid}
      subheader={fleet?.organization && <GarageScopeSwitch />}
      onRefresh={async () => requestSync()}
      actions={
        <>
          <SyncIndicator />
          <CreditBadge />
          {vehicles.length > 0 && (scope === 'personal' || addsToFleet) && (
            <IconButton
              icon={Plus}
              label={t('garage.addVehicle')}
              variant="primary"
              onPress={() => router.navigate('/vehicles/add')}
            />
          )}
        </>
      }
    >
      {organization ? (
        <FleetGarage organization={organization} vehicles={vehicles} />
      ) : (
        <PersonalGarage vehicles={vehicles} />
      )}
    </TabScreen>
  );
}
