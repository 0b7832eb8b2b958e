import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PlanOffer } from '@/lib/billing/offers';
import { useLocale } from '@/lib/i18n/use-locale';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { iconSizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

import { PLAN_ARTWORK } from './plan-artwork';

// Three tiles share the width of a phone, where larger text would break inside a word.
const MAX_FONT_SCALE = 1.15;

interface PlanTileProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress(): void;
}

export function PlanTile({ offer, isSelected, onPress }: PlanTileProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const { drawingName, paint, backdrop } = PLAN_ARTWORK[offer.plan];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        <Backdrop color={backdrop} horizon={0.84} />
        <VehicleDrawing name={drawingName} paintColor={paint} style={styles.vehicle} />
        {isSelected && (
          <View aria-hidden style={styles.checkMark}>
            <Check color={artworkColors.ink} size={iconSizes.small} />
          </View>
        )}
      </View>
      <Column gap="xs" style={styles.caption}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`billing.plans.${offer.plan}`)}
        </Text>
        <Column>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {offer.displayPrice}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('billing.perMonth')}
          </Text>
        </Column>
      </Column>
      <Text
        variant="captionMedium"
        tone={isSelected ? 'onPrimary' : 'default'}
        style={[styles.credits, isSelected && styles.selectedCredits]}
      >
        {t('credits.count', { count: offer.creditCount })}
      </Text>
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, borderRadius: radius.base, overflow: 'hidden' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.primary },
  picture: { width: '100%', aspectRatio: 1.25 },
  vehicle: { position: 'absolute', right: '2%', bottom: '2%', width: '160%' },
  checkMark: {
    alignSelf: 'flex-end',
    margin: spacing.sm,
    padding: spacing.xs / 2,
    borderRadius: radius.full,
    backgroundColor: artworkColors.white,
  },
  caption: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.sm },
  credits: { padding: spacing.sm, backgroundColor: colors.fill },
  selectedCredits: { backgroundColor: colors.primary },
}));
