import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { useVehicle } from '@/lib/vehicles/use-vehicles';
import { artworkColors } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { ParkingSign } from './parking-sign';

const GENERIC_VEHICLE: VehicleAppearance = { bodyType: null, paintColor: 'blue' };
const HORIZON = 0.998;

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
  const groundColor = mixColors(backdrop, artworkColors.white, 0.65);
  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.sky}>
        <Backdrop color={backdrop} horizon={HORIZON} />
        <Row align="flex-end" justify="center" gap="none" style={styles.scene}>
          <VehicleDrawing name={drawingName} paintColor={paint} style={styles.drawing} />
          <Column align="center">
            <ParkingSign />
            <View style={styles.post} />
          </Column>
        </Row>
      </View>
      <Column style={[styles.caption, { backgroundColor: groundColor }]}>
        <Text role="heading" variant="title" align="center" style={styles.text}>
          {title}
        </Text>
        <Text variant="small" align="center" style={styles.text}>
          {description}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.base },
  // The overlap hides the seam at a fractional height.
  sky: { zIndex: 1, flexGrow: 2, justifyContent: 'flex-end', marginBottom: -1 },
  scene: { margin: spacing.lg, marginBottom: -spacing.xxl },
  drawing: { flex: 1, maxWidth: 420 },
  post: { width: 3, height: 72, marginBottom: spacing.sm, backgroundColor: artworkColors.ink },
  // Below the drawing, because a toast covers the top of the panel.
  caption: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingTop: spacing.xxxl },
  text: { color: artworkColors.ink },
});
