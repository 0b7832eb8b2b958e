import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';

import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { type Photo, usePhotoUri } from '@/lib/photos/use-photos';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { PhotoImage } from './photo-image';

export function PhotoTile({ photo, isCover }: { photo: Photo; isCover?: boolean }) {
  const { t } = useLocale();
  const styles = useStyles();
  const hasLocalFile = !!usePhotoUri(photo).data;
  const params = { vehicleId: photo.vehicleId, photoId: photo.id };
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/vehicles/[vehicleId]/photo', params })}
      style={styles.tile}
    >
      <PhotoImage photo={photo} contentFit="cover" />
      {isCover && <Badge label={t('photos.cover')} icon={Star} />}
      {photo.kind !== 'vehicle' && <Badge label={t(`photos.kinds.${photo.kind}`)} />}
      {hasLocalFile && !photo.isUploaded && (
        <Badge label={t('photos.notUploaded')} icon={CloudUpload} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    aspectRatio: 1,
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
}));
