import { View } from 'react-native';

import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { createThemedStyles } from '@/theme/use-theme';

const USER_MARKER_SIZE = 22;

export function UserMarker() {
  const { t } = useLocale();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('parking.map.user')} style={styles.marker} />;
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: USER_MARKER_SIZE,
    height: USER_MARKER_SIZE,
    borderWidth: 3,
    borderColor: artworkColors.white,
    borderRadius: radius.full,
    backgroundColor: colors.info.solid,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
