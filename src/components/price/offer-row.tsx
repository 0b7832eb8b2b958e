import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ComparableOffer } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openWebPage } from '@/lib/links';
import { formatYearAndMileage } from '@/lib/price/presentation';
import { spacing } from '@/theme/spacing';

interface OfferRowProps {
  offer: ComparableOffer;
  askingPriceCents: number;
}

export function OfferRow({ offer, askingPriceCents }: OfferRowProps) {
  const locale = useLocale();
  const { t, formatRoundedMoney } = locale;
  const price = formatRoundedMoney(offer.priceCents);
  const differenceCents = offer.adjustedPriceCents - askingPriceCents;
  const isCheaper = differenceCents < 0;
  return (
    <Touchable role="link" onPress={() => openWebPage(offer.url)} style={styles.row}>
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {offer.title}
          </Text>
          <Text variant="small" tone="muted">
            {formatYearAndMileage(offer, locale)}
          </Text>
          <Row gap="xs">
            <Text variant="caption" tone="muted">
              {t('price.comparison.priceOnPortal', { price, portal: offer.portalName })}
            </Text>
            <Icon icon={ArrowUpRight} tone="muted" size="small" />
          </Row>
        </Column>
        <Column align="flex-end">
          <Text variant="caption" tone="muted">
            {t('price.comparison.adjusted')}
          </Text>
          <Text variant="figure">{formatRoundedMoney(offer.adjustedPriceCents)}</Text>
          <Badge
            label={`${isCheaper ? '−' : '+'}${formatRoundedMoney(Math.abs(differenceCents))}`}
            status={isCheaper ? 'success' : 'neutral'}
          />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
