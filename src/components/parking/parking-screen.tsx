import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/use-locale';
import { sizes } from '@/theme/sizes';

interface ParkingScreenProps {
  /** The map, or what replaces it. It takes the remaining space. */
  panel: ReactNode;
  children: ReactNode;
  buttons: ReactNode;
  headerAction?: ReactNode;
}

export function ParkingScreen({ panel, children, buttons, headerAction }: ParkingScreenProps) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  return (
    <TabScreen
      title={t('common.tabs.parking')}
      actions={
        <>
          {!isOnline && <Badge label={t('parking.offline.badge')} icon={WifiOff} />}
          {headerAction}
        </>
      }
      footer={
        <Row gap="md" align="stretch">
          {buttons}
        </Row>
      }
    >
      {panel}
      <Column gap="lg" style={styles.details}>
        {children}
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth },
});
