import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { STATUS_ICONS } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { artworkColors, type Status } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { LandscapeDrawing } from './landscape-drawing';

interface HolidayBannerProps {
  vehicle: VehicleAppearance;
  title: string;
  subtitle: string;
  /** Adds the icon of a verdict. */
  status?: Status;
}

export function HolidayBanner({ vehicle, title, subtitle, status }: HolidayBannerProps) {
  const { drawingName, paint } = getVehicleArtwork(vehicle);
  return (
    <View style={styles.banner}>
      <Backdrop color={artworkColors.blueBackdrop} horizon={0.95} />
      <Row gap="md" style={styles.headline}>
        {status !== undefined && <IconPlate icon={STATUS_ICONS[status]} status={status} />}
        <Column grow>
          <Text role="heading" variant="title" tone="onArtwork">
            {title}
          </Text>
          <Text variant="small" tone="onArtwork">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <View aria-hidden style={styles.scene}>
        <LandscapeDrawing />
        <VehicleDrawing name={drawingName} paintColor={paint} style={styles.vehicle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.base, overflow: 'hidden' },
  headline: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  scene: { alignItems: 'center', justifyContent: 'flex-end', aspectRatio: 2.55 },
  vehicle: { width: '58%' },
});
