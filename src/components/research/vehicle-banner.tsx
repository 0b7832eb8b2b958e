import { NumberPlate } from '@/components/artwork/number-plate';
import { VehiclePicture } from '@/components/artwork/vehicle-picture';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import type { VehicleAppearance } from '@/lib/vehicles/appearance';

interface VehicleBannerProps {
  vehicle: VehicleAppearance & { plate: string | null };
  title: string;
  subtitle: string;
}

export function VehicleBanner({ vehicle, title, subtitle }: VehicleBannerProps) {
  return (
    <Column gap="lg">
      <VehiclePicture vehicle={vehicle} layout="wide">
        {vehicle.plate !== null && <NumberPlate plate={vehicle.plate} />}
      </VehiclePicture>
      <Column>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}
