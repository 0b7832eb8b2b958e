import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NumberPlate } from '@/components/artwork/number-plate';
import { VehiclePicture } from '@/components/artwork/vehicle-picture';
import { CoverPhoto } from '@/components/photos/cover-photo';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { getModelName } from '@/lib/vehicles/names';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { formatVehicleSummary } from '@/lib/vehicles/profile-facts';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { sizes } from '@/theme/sizes';

import { MileageDialog } from '../mileage-dialog';

export function ProfileHeader({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const [isMileageDialogOpen, setIsMileageDialogOpen] = useState(false);
  const mileageKm = vehicle.highestMileageKm;
  const mileageFigure = (
    <Column align="flex-end" style={styles.mileage}>
      {mileageKm === null ? (
        <Icon icon={Gauge} size="large" />
      ) : (
        <Text variant="figure">{locale.formatNumber(mileageKm)}</Text>
      )}
      <Text variant="caption" tone="muted">
        {mileageKm === null ? locale.t('profile.mileage.missing') : 'km'}
      </Text>
    </Column>
  );

  return (
    <Column gap="lg">
      <VehiclePicture vehicle={vehicle} layout="wide" photo={<CoverPhoto vehicle={vehicle} />}>
        {vehicle.plate !== null && <NumberPlate plate={vehicle.plate} />}
      </VehiclePicture>
      <Row gap="md">
        <Column grow>
          <Text variant="title">{getModelName(vehicle)}</Text>
          <Text variant="small" tone="muted">
            {formatVehicleSummary(vehicle, locale)}
          </Text>
        </Column>
        {canEditVehicle(vehicle) ? (
          <Touchable
            accessibilityHint={locale.t('profile.mileage.update')}
            onPress={() => setIsMileageDialogOpen(true)}
          >
            {mileageFigure}
          </Touchable>
        ) : (
          mileageKm !== null && mileageFigure
        )}
      </Row>
      {isMileageDialogOpen && (
        <MileageDialog vehicle={vehicle} onClose={() => setIsMileageDialogOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mileage: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
