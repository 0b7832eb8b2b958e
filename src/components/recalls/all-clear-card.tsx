import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { DEFAULT_APPEARANCE, getVehicleArtwork } from '@/lib/vehicles/appearance';
import { useVehicle } from '@/lib/vehicles/use-vehicles';
import { artworkColors } from '@/theme/colors';

interface AllClearCardProps {
  vehicleId: string | undefined;
  title: string;
  subtitle: string;
}

export function AllClearCard({ vehicleId, title, subtitle }: AllClearCardProps) {
  const artwork = getVehicleArtwork(useVehicle(vehicleId) ?? DEFAULT_APPEARANCE);
  return (
    <ArtworkCard artwork={{ ...artwork, backdrop: artworkColors.greenBackdrop }}>
      <Row gap="md">
        <IconPlate icon={ShieldCheck} status="success" size="large" />
        <Column grow>
          <Text role="heading" aria-live="polite" variant="title" tone="onArtwork">
            {title}
          </Text>
          <Text variant="small" tone="onArtwork">
            {subtitle}
          </Text>
        </Column>
      </Row>
    </ArtworkCard>
  );
}
