import { NumberPlate } from '@/components/artwork/number-plate';
import { VehiclePicture } from '@/components/artwork/vehicle-picture';
import { CoverPhoto } from '@/components/photos/cover-photo';
import { Column } from '@/components/ui/column';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { getModelName, getVehicleName } from '@/lib/vehicles/names';
import { openVehicle } from '@/lib/vehicles/navigation';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { FleetVehicleActions } from './fleet-vehicle-actions';

export function DriverVehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const { formatMileage } = useLocale();
  const { highestMileageKm, plate } = vehicle;
  return (
    <Column gap="sm">
      <Touchable onPress={() => openVehicle(vehicle.id)}>
        <VehiclePicture vehicle={vehicle} layout="wide" photo={<CoverPhoto vehicle={vehicle} />}>
          {plate !== null && <NumberPlate plate={plate} />}
        </VehiclePicture>
        <ListRow
          title={getVehicleName(vehicle)}
          subtitle={vehicle.nickname && getModelName(vehicle)}
          trailing={
            highestMileageKm !== null && (
              <Text variant="figure">{formatMileage(highestMileageKm)}</Text>
            )
          }
        />
      </Touchable>
      <FleetVehicleActions vehicle={vehicle} />
    </Column>
  );
}
