import { ActivityIndicator, View } from 'react-native';

import { CoinStacks } from '@/components/credits/coin-stacks';
import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { calculateSavingPercent, getPricePerCredit, type Offer } from '@/lib/billing/offers';
import type { Checkout } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, useColors } from '@/theme/use-theme';

const STACK_SIZES = ['small', 'medium'] as const;

interface PackRowProps {
  pack: Offer;
  /** All packs on sale, smallest first. */
  packs: Offer[];
  checkout: Checkout;
}

export function PackRow({ pack, packs, checkout }: PackRowProps) {
  const { t, formatMoney } = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const savingPercent = calculateSavingPercent(pack, packs);
  const pricePerCredit = formatMoney(getPricePerCredit(pack) * 100, pack.currency);
  const isBuying = checkout.isPending && checkout.variables === pack;
  return (
    <Touchable
      aria-label={t('billing.buyPack', { credits: pack.creditCount, price: pack.displayPrice })}
      aria-busy={isBuying}
      disabled={checkout.isPending}
      onPress={() => checkout.mutate(pack)}
      style={styles.row}
    >
      <CoinStacks size={STACK_SIZES[packs.indexOf(pack)] ?? 'large'} width={sizes.touchTarget} />
      <Column grow>
        <Row gap="none" wrap>
          <Text variant="bodyStrong" style={styles.title}>
            {t('credits.count', { count: pack.creditCount })}
          </Text>
          {savingPercent > 0 && (
            <Badge status="success" label={t('billing.saving', { percent: savingPercent })} />
          )}
        </Row>
        <Text variant="caption" tone="muted">
          {t('billing.perCredit', { price: pricePerCredit })}
        </Text>
      </Column>
      <View style={styles.price}>
        {isBuying ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Text variant="label">{pack.displayPrice}</Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  title: { marginRight: spacing.sm },
  price: {
    alignItems: 'center',
    minWidth: 72,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
