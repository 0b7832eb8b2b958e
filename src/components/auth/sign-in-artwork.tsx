import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { useToastStore } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

const COMPACT_WINDOW_HEIGHT = 700;

export function SignInArtwork() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  // In portrait, a toast would cover half of the text.
  const isTextHidden = useToastStore((state) => state.toast !== null) && width < height;
  return (
    <View
      style={[styles.artwork, { paddingTop: insets.top + (isCompact ? spacing.md : spacing.xxxl) }]}
    >
      <Backdrop color={artworkColors.blueBackdrop} horizon={0.86} />
      <Column gap="xs" style={[styles.text, isTextHidden && styles.hidden]}>
        <Text variant="figureLarge" tone="onArtwork" maxFontSizeMultiplier={1} style={styles.logo}>
          RADSTAND
        </Text>
        <Text tone="onArtwork">{t('auth.tagline')}</Text>
      </Column>
      <VehicleDrawing name="estate" paintColor={artworkColors.silverPaint} style={styles.vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden' },
  text: { paddingHorizontal: spacing.xl },
  hidden: { opacity: 0 },
  logo: { letterSpacing: 7 },
  vehicle: { width: '112%', marginLeft: '-16%', marginBottom: '4%' },
});
