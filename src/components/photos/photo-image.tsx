import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { type Photo, usePhotoUri } from '@/lib/photos/use-photos';
import { useColors } from '@/theme/use-theme';

interface PhotoImageProps {
  photo: Photo;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent. */
export function PhotoImage({ photo, contentFit }: PhotoImageProps) {
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const { data: uri, isFetching, isError } = usePhotoUri(photo);

  if (uri) {
    return (
      <Image
        source={{ uri }}
        recyclingKey={photo.id}
        // The disk cache would keep a copy after the photo has been deleted.
        cachePolicy="memory"
        contentFit={contentFit}
        // A contained photo can be zoomed, so it keeps its full resolution.
        allowDownscaling={contentFit === 'cover'}
        accessibilityLabel={t('photos.label', { date: formatDate(photo.createdAt) })}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (isFetching) return <ActivityIndicator color={colors.textMuted} style={styles.placeholder} />;
  return (
    <Column gap="sm" align="center" style={styles.placeholder}>
      <Icon icon={ImageOff} tone="muted" size="large" />
      <Text variant="caption" tone="muted" align="center">
        {t(isError ? 'photos.notDownloaded' : 'photos.onOtherDevice')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center' },
});
