import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { useVehicle } from '@/lib/vehicles/use-vehicles';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { ParkingSign } from './parking-sign';

const GENERIC_VEHICLE = { bodyType: null, paintColor: null };

interface ParkingIllustrationProps {
  vehicleId: string | null;
  title: string;
  description: string;
}

/** The vehicle beside a parking sign, where no map can be shown. */
export function ParkingIllustration({ vehicleId, title, description }: ParkingIllustrationProps) {
  const styles = useStyles();
  const vehicle = useVehicle(vehicleId);
  return (
    <Column gap="md" align="center" style={styles.panel}>
      <Row align="flex-end" aria-hidden>
        <Column align="center">
          <ParkingSign />
          <View style={styles.post} />
        </Column>
        <VehicleThumbnail vehicle={vehicle ?? GENERIC_VEHICLE} width={200} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {description}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
  post: { width: 3, height: 48, marginBottom: spacing.xs, backgroundColor: colors.borderStrong },
}));
