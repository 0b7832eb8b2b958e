import { InvitationCards } from '@/components/fleet/invitation-cards';
import { useFleet } from '@/lib/fleet/use-fleet';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { EmptyGarage } from './empty-garage';
import { SingleVehicleGarage } from './single-vehicle-garage';
import { VehicleGrid } from './vehicle-grid';

/** Several vehicles are a grid that scrolls by itself; otherwise the parent must scroll. */
export function PersonalGarage({ vehicles }: { vehicles: Vehicle[] }) {
  const invitations = !!useFleet()?.invitations.length && <InvitationCards />;
  if (vehicles.length > 1) return <VehicleGrid vehicles={vehicles}>{invitations}</VehicleGrid>;
  return (
    <>
      {invitations}
      {vehicles[0] ? <SingleVehicleGarage vehicle={vehicles[0]} /> : <EmptyGarage />}
    </>
  );
}
