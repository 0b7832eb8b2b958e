import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { NumberPlate } from '@/components/artwork/number-plate';
import { type PictureLayout, VehiclePicture } from '@/components/artwork/vehicle-picture';
import { CoverPhoto } from '@/components/photos/cover-photo';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { getModelName } from '@/lib/vehicles/names';
import { openVehicle } from '@/lib/vehicles/navigation';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { spacing } from '@/theme/spacing';

import { VehicleBadge } from './vehicle-badge';

// React Native ignores minimumFontScale, so a longer name would shrink until it is unreadable.
const MAX_FITTED_NAME_LENGTH = 16;

interface VehicleTileProps {
  vehicle: Vehicle;
  layout: PictureLayout;
  /** Shown beside the caption. */
  accessory?: ReactNode;
}

export function VehicleTile({ vehicle, layout, accessory }: VehicleTileProps) {
  const { formatMileage } = useLocale();
  const { inspectionDue, plate, highestMileageKm } = vehicle;
  const name = vehicle.nickname ?? vehicle.model;
  return (
    <Touchable onPress={() => openVehicle(vehicle.id)} style={styles.tile}>
      <VehiclePicture
        vehicle={vehicle}
        layout={layout}
        photo={vehicle.coverPhotoId !== null && <CoverPhoto vehicle={vehicle} hasScrim />}
      >
        <Row gap="xs" align="flex-start">
          <Column grow>
            <Text
              variant="figure"
              tone="onArtwork"
              numberOfLines={1}
              adjustsFontSizeToFit={name.length <= MAX_FITTED_NAME_LENGTH}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant="caption" tone="onArtwork" maxFontSizeMultiplier={1.3}>
              {vehicle.year}
            </Text>
          </Column>
          {inspectionDue !== null && !vehicle.isSold && (
            <InspectionSticker dueDate={inspectionDue} size={32} />
          )}
        </Row>
        {plate !== null && <NumberPlate plate={plate} />}
      </VehiclePicture>
      <Row gap="md" align="flex-start">
        <Column gap="xs" grow>
          <Text variant="label" numberOfLines={3}>
            {getModelName(vehicle)}
          </Text>
          {highestMileageKm !== null && (
            <Text variant="caption" tone="muted">
              {formatMileage(highestMileageKm)}
            </Text>
          )}
          <VehicleBadge vehicle={vehicle} />
        </Column>
        {accessory}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
  name: { fontSize: 22, letterSpacing: 0.5, textTransform: 'uppercase' },
});
