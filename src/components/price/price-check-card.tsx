import { router } from 'expo-router';
import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import { StyleSheet } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePaidAction } from '@/lib/research/use-paid-action';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { iconSizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

export function PriceCheckCard() {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const runPaidAction = usePaidAction();
  return (
    <Touchable onPress={() => runPaidAction(() => router.navigate('/price'))} style={styles.card}>
      <Backdrop color={artworkColors.greenBackdrop} horizon={0.84} />
      <VehicleDrawing
        name="sedan"
        paintColor={artworkColors.silverPaint}
        style={[styles.vehicle, isTablet && styles.tabletVehicle]}
      />
      <Column style={styles.content}>
        <Text variant="title" tone="onArtwork">
          {t('price.card.title')}
        </Text>
        <Text variant="small" tone="onArtwork">
          {t('price.card.description')}
        </Text>
        <Row style={styles.pill}>
          <BadgeEuro color={artworkColors.ink} size={iconSizes.medium} />
          <Text variant="bodyStrong" style={styles.pillLabel}>
            {t('research.kinds.price')}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 188, borderRadius: radius.base, overflow: 'hidden' },
  // On the card itself, padding would reduce the base of the vehicle's percentages.
  content: { padding: spacing.lg },
  vehicle: {
    position: 'absolute',
    right: '-30%',
    bottom: spacing.sm,
    width: '80%',
    transform: [{ scaleX: -1 }],
  },
  tabletVehicle: { right: spacing.xl, width: 400 },
  pill: {
    alignSelf: 'flex-start',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: artworkColors.white,
  },
  pillLabel: { color: artworkColors.ink },
});
