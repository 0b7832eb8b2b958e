import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { CreditBadge } from '@/components/credits/credit-badge';
import { FleetGarage } from '@/components/fleet/fleet-garage';
import { GarageScopeSwitch } from '@/components/fleet/garage-scope-switch';
import { InvitationCards } from '@/components/fleet/invitation-cards';
import { EmptyGarage } from '@/components/garage/empty-garage';
import { VehicleGrid } from '@/components/garage/vehicle-grid';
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
  const hasGrid = vehicles.length > 0 && organization?.role !== 'driver';
  const invitations = !!fleet?.invitations.length && <InvitationCards />;
  const personalGarage = hasGrid ? (
    <VehicleGrid vehicles={vehicles}>{invitations}</VehicleGrid>
  ) : (
    <>
      {invitations}
      <EmptyGarage />
    </>
  );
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
          {hasGrid && (scope === 'personal' || addsToFleet) && (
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
      {organization ? (
        <FleetGarage organization={organization} vehicles={vehicles} />
      ) : (
        personalGarage
      )}
    </TabScreen>
  );
}
