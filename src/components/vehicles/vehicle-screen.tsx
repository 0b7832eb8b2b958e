import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import type { ScreenContentProps } from '@/components/ui/screen-layout';
import { getVehicleName } from '@/lib/vehicles/names';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { VehicleMenu } from './vehicle-menu';

/** The props of every tab of the vehicle screen. */
export interface VehicleTabProps {
  vehicle: Vehicle;
  tabStrip: ReactNode;
}

export function VehicleScreen({
  vehicle,
  ...contentProps
}: ScreenContentProps & { vehicle: Vehicle }) {
  return (
    <Screen
      title={getVehicleName(vehicle)}
      actions={canEditVehicle(vehicle) && <VehicleMenu vehicle={vehicle} />}
      width="wide"
      {...contentProps}
    />
  );
}
