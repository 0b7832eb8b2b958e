import { Image } from 'expo-image';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useLocale } from '@/lib/i18n/use-locale';
import { usePhotos, usePhotoUri } from '@/lib/photos/use-photos';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { artworkColors } from '@/theme/colors';

interface CoverPhotoProps {
  vehicle: Vehicle;
  /** Darkens the top, for white text. */
  hasScrim?: boolean;
}

/** Fills its parent. It renders nothing unless the vehicle has a cover and its file has loaded. */
export function CoverPhoto({ vehicle, hasScrim }: CoverPhotoProps) {
  const { t } = useLocale();
  const gradientId = useId();
  const photo = usePhotos(vehicle.id).find(({ id }) => id === vehicle.coverPhotoId);
  const { data: uri } = usePhotoUri(photo);
  if (!uri) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        recyclingKey={vehicle.id}
        cachePolicy="memory"
        accessibilityLabel={t('photos.cover')}
        style={StyleSheet.absoluteFill}
      />
      {hasScrim && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0.2} stopColor={artworkColors.black} stopOpacity={0.6} />
              <Stop offset={0.55} stopColor={artworkColors.black} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
}
