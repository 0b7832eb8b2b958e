import type { ComponentType } from 'react';

import { Row } from '@/components/ui/row';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

const VEHICLE_ACTIONS: ComponentType<{ vehicle: Vehicle }>[] = [];

export function VehicleActions({ vehicle }: { vehicle: Vehicle }) {
  return (
    <Row align="stretch">
      {VEHICLE_ACTIONS.map((Action, index) => (
        <Action key={index} vehicle={vehicle} />
      ))}
    </Row>
  );
}
