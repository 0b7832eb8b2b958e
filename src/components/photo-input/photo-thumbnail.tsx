import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface PhotoThumbnailProps {
  uri: string;
  /** Starts at 1. */
  position: number;
  onRemove(): void;
}

export function PhotoThumbnail({ uri, position, onRemove }: PhotoThumbnailProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View>
      <Image
        source={{ uri }}
        alt={t('photoInput.photo', { position })}
        // A cached copy would outlive the discarded photo.
        cachePolicy="none"
        style={styles.image}
      />
      <View style={styles.removeButton}>
        <IconButton icon={X} label={t('photoInput.remove', { position })} onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
    backgroundColor: colors.fill,
  },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
