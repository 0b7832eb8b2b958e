import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useIsOnline } from '@/lib/connectivity';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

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
  const isTablet = useIsTablet();
  const buttonRow = (
    <Row gap="md" align="stretch">
      {buttons}
    </Row>
  );
  return (
    <TabScreen
      title={t('common.tabs.parking')}
      actions={
        <>
          {!isOnline && <Badge label={t('parking.offline.badge')} icon={WifiOff} />}
          {headerAction}
        </>
      }
      footer={!isTablet && buttonRow}
    >
      {isTablet ? (
        <Row gap="xl" align="stretch" style={styles.columns}>
          <Column grow>{panel}</Column>
          <Column gap="lg" style={styles.sidebar}>
            {children}
            {buttonRow}
          </Column>
        </Row>
      ) : (
        <>
          {panel}
          {children}
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ columns: { flexGrow: 1 }, sidebar: { width: 380 } });
