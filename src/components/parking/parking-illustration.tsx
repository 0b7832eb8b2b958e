import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { useVehicle } from '@/lib/vehicles/use-vehicles';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { ParkingSign } from './parking-sign';

const GENERIC_VEHICLE: VehicleAppearance = { bodyType: null, paintColor: 'blue' };
const HORIZON = 0.76;

interface ParkingIllustrationProps {
  vehicleId: string | null;
  title: string;
  description: string;
}

/** The vehicle beside a parking sign, where no map can be shown. */
export function ParkingIllustration({ vehicleId, title, description }: ParkingIllustrationProps) {
  const { drawingName, paint, backdrop } = getVehicleArtwork(
    useVehicle(vehicleId) ?? GENERIC_VEHICLE,
  );
  return (
    <View style={styles.panel}>
      <Backdrop color={backdrop} horizon={HORIZON} />
      <View style={styles.spacer} />
      <Column style={styles.caption}>
        <Text role="heading" variant="title" tone="onArtwork" align="center">
          {title}
        </Text>
        <Text variant="small" tone="onArtwork" align="center">
          {description}
        </Text>
      </Column>
      <Row align="flex-end" justify="center" gap="none" aria-hidden>
        <VehicleDrawing name={drawingName} paintColor={paint} style={styles.drawing} />
        <Column align="center">
          <ParkingSign />
          <View style={styles.post} />
        </Column>
      </Row>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, overflow: 'hidden', padding: spacing.lg, borderRadius: radius.base },
  // Any lower, white text has too little contrast on the yellow backdrop.
  caption: { flexGrow: 3 },
  drawing: { flex: 1, maxWidth: 420 },
  post: { width: 3, height: 72, marginBottom: spacing.sm, backgroundColor: artworkColors.ink },
  spacer: { flexGrow: 1 },
});
