import { NumberPlate } from '@/components/artwork/number-plate';
import { type PictureLayout, VehiclePicture } from '@/components/artwork/vehicle-picture';
import { CoverPhoto } from '@/components/photos/cover-photo';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getModelName, getVehicleName } from '@/lib/vehicles/names';
import { openVehicle } from '@/lib/vehicles/navigation';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

interface AssignedVehicleTileProps {
  vehicle: Vehicle;
  layout: PictureLayout;
}

export function AssignedVehicleTile({ vehicle, layout }: AssignedVehicleTileProps) {
  return (
    <Touchable onPress={() => openVehicle(vehicle.id)}>
      <Column gap="sm">
        <VehiclePicture vehicle={vehicle} layout={layout} photo={<CoverPhoto vehicle={vehicle} />}>
          {vehicle.plate !== null && <NumberPlate plate={vehicle.plate} />}
        </VehiclePicture>
        <Column>
          <Text variant="label">{getVehicleName(vehicle)}</Text>
          {vehicle.nickname !== null && (
            <Text variant="caption" tone="muted">
              {getModelName(vehicle)}
            </Text>
          )}
        </Column>
      </Column>
    </Touchable>
  );
}
