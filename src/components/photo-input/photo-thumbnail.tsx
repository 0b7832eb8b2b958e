import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

interface PhotoThumbnailProps {
  uri: string;
  /** Starts at 1. */
  position: number;
  aspectRatio: number;
  onRemove(): void;
}

export function PhotoThumbnail({ uri, position, aspectRatio, onRemove }: PhotoThumbnailProps) {
  const { t } = useLocale();
  return (
    <View>
      <Image
        source={{ uri }}
        accessibilityLabel={t('photoInput.photo', { position })}
        // Uncropped, so that the user sees whether an edge of a document is missing.
        contentFit="contain"
        // A cached copy would outlive the discarded photo.
        cachePolicy="none"
        style={[styles.image, { aspectRatio }]}
      />
      <View style={styles.removeButton}>
        <IconButton icon={X} label={t('photoInput.remove', { position })} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.base, backgroundColor: artworkColors.brand },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
