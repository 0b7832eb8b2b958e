import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { VehiclePicture } from '@/components/artwork/vehicle-picture';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';
import { sizes } from '@/theme/sizes';

const SKELETON_COUNT = 4;
const SKELETON_HEIGHTS = [206, 56];
const BENEFITS = [
  { name: 'reminders', icon: BellRing },
  { name: 'recalls', icon: ShieldAlert },
  { name: 'costs', icon: ChartColumn },
] as const;

export function EmptyGarage() {
  const { t } = useLocale();
  const firstSyncStatus = useFirstSyncStatus();
  if (firstSyncStatus === 'pending') {
    return (
      <TileGrid>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} heights={SKELETON_HEIGHTS} />
        ))}
      </TileGrid>
    );
  }

  return (
    <Column gap="lg" style={styles.content}>
      {firstSyncStatus === 'failed' && <Notice icon={WifiOff} message={t('garage.notLoaded')} />}
      <VehiclePicture vehicle={{ bodyType: 'hatchback', paintColor: 'blue' }} layout="wide" />
      <Column gap="xl">
        <Column gap="xs">
          <Text role="heading" variant="title">
            {t('garage.empty.title')}
          </Text>
          <Text tone="muted">{t('garage.empty.description')}</Text>
        </Column>
        <Button
          label={t('garage.addVehicle')}
          icon={Plus}
          onPress={() => router.navigate('/vehicles/add')}
        />
        <Column gap="md">
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconPlate icon={icon} />
              <Text variant="label">{t(`garage.empty.${name}`)}</Text>
            </Row>
          ))}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.dialogWidth },
});
