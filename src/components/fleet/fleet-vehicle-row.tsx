import { ListRow } from '@/components/ui/list-row';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { formatVehicleSubtitle } from '@/lib/fleet/fleet-vehicles';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

interface FleetVehicleRowProps {
  vehicle: Vehicle;
  onPress?(): void;
}

export function FleetVehicleRow({ vehicle, onPress }: FleetVehicleRowProps) {
  return (
    <ListRow
      leading={<VehicleThumbnail vehicle={vehicle} />}
      title={getVehicleName(vehicle)}
      subtitle={formatVehicleSubtitle(vehicle)}
      onPress={onPress}
    />
  );
}
