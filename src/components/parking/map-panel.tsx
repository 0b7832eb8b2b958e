import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useLocale } from '@/lib/i18n/use-locale';
import type { MapViewProps } from '@/services/map-view';
import { useServices } from '@/services/services';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { SpotPin } from './spot-pin';
import { UserMarker } from './user-marker';

export function MapPanel({ fix, spot }: Pick<MapViewProps, 'fix' | 'spot'>) {
  const { t, language } = useLocale();
  const styles = useStyles();
  const { MapView } = useServices();
  const [isFollowing, setIsFollowing] = useState(true);
  return (
    <View style={styles.panel}>
      <MapView
        fix={fix}
        spot={spot}
        userMarker={<UserMarker />}
        spotPin={<SpotPin />}
        language={language}
        isFollowing={isFollowing}
        onGesture={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <View style={styles.recenterButton}>
          <IconButton
            icon={LocateFixed}
            label={t('parking.map.recenter')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    minHeight: 168,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
  recenterButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
