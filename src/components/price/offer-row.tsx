import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ComparableOffer } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openWebPage } from '@/lib/links';
import { formatCarLine } from '@/lib/price/presentation';
import { spacing } from '@/theme/spacing';

export function OfferRow({ offer }: { offer: ComparableOffer }) {
  const locale = useLocale();
  const { t, formatRoundedMoney } = locale;
  const adjustedPrice = formatRoundedMoney(offer.adjustedPriceCents);
  return (
    <Touchable role="link" onPress={() => openWebPage(offer.url)} style={styles.row}>
      <Row>
        <Text variant="figure">{formatRoundedMoney(offer.priceCents)}</Text>
        <Text variant="caption" tone="muted" grow>
          {t('price.comparison.adjustedPrice', { price: adjustedPrice })}
        </Text>
        <Icon icon={ArrowUpRight} tone="muted" size="small" />
      </Row>
      <Text variant="label" numberOfLines={1}>
        {offer.title}
      </Text>
      <Text variant="small" tone="muted">
        {formatCarLine(offer.portalName, offer, locale)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
