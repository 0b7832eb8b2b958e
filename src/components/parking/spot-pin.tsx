import { View } from 'react-native';

import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { createThemedStyles } from '@/theme/use-theme';

import { ParkingSign, SIGN_SIZE } from './parking-sign';

export function SpotPin() {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('parking.spot')} style={styles.pin}>
      <View style={styles.shadow}>
        <ParkingSign />
      </View>
      <View style={styles.post} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: { width: SIGN_SIZE, height: 54, alignItems: 'center' },
  shadow: { borderRadius: radius.small, boxShadow: `0 2px 6px ${colors.scrim}` },
  post: {
    flex: 1,
    width: 3,
    borderBottomLeftRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
