import { FleetHomeScreen } from '@/components/fleet/fleet-home-screen';
import { FleetOfferScreen } from '@/components/fleet/fleet-offer-screen';
import { FleetSetupScreen } from '@/components/fleet/fleet-setup-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useAccount } from '@/lib/auth/use-account';
import { includesPlan } from '@/lib/billing/offers';
import { useFleet } from '@/lib/fleet/use-fleet';
import { useFleetQuery } from '@/lib/fleet/use-fleet-query';
import { requestSync } from '@/lib/sync/sync-store';

export default function FleetScreen() {
  const { plan } = useAccount();
  const fleet = useFleet();
  const { refetch } = useFleetQuery();

  function refreshScreen() {
    requestSync();
    return refetch();
  }

  if (!fleet) return <MissingFleetScreen />;
  if (fleet.organization)
    return <FleetHomeScreen organization={fleet.organization} onRefresh={refreshScreen} />;
  return includesPlan(plan, 'business') ? <FleetSetupScreen /> : <FleetOfferScreen />;
}
