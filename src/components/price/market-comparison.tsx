import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '@/components/ui/chart-legend';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVerdictStatus } from '@/lib/price/presentation';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { OfferChart } from './offer-chart';
import { OfferRow } from './offer-row';

interface MarketComparisonProps {
  result: PriceCheckResult;
  checkedAt: string;
}

export function MarketComparison({ result, checkedAt }: MarketComparisonProps) {
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const [selectedUrl, setSelectedUrl] = useState<string>();
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedOffer = result.offers.find((offer) => offer.url === selectedUrl);
  const markerColor =
    result.verdict === 'fair' ? colors.text : colors[getVerdictStatus(result)].solid;
  return (
    <Panel gap="xs" style={styles.panel}>
      <Row justify="space-between">
        <Text role="heading" variant="bodyStrong">
          {t('price.comparison.title')}
        </Text>
        <Touchable onPress={() => setIsListOpen(true)} style={styles.listButton}>
          <Text variant="small" tone="muted">
            {t('price.comparison.offerCount', { offerCount: result.offers.length })}
          </Text>
          <Icon icon={ChevronRight} tone="muted" size="small" />
        </Touchable>
      </Row>
      <ChartLegend
        labels={[t('price.comparison.thisCar'), t('price.comparison.listTitle')]}
        colors={[markerColor, colors.neutral.solid]}
      />
      <OfferChart
        result={result}
        markerColor={markerColor}
        selectedOffer={selectedOffer}
        onSelect={(offer) => setSelectedUrl(offer?.url)}
      />
      {selectedOffer ? (
        <OfferRow offer={selectedOffer} />
      ) : (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('price.comparison.hint', { date: formatDate(checkedAt) })}
        </Text>
      )}
      {isListOpen && (
        <Dialog title={t('price.comparison.listTitle')} onClose={() => setIsListOpen(false)}>
          <Text variant="small" tone="muted">
            {t('price.comparison.adjustedHint')}
          </Text>
          <List>
            {result.offers.map((offer) => (
              <OfferRow key={offer.url} offer={offer} />
            ))}
          </List>
        </Dialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  listButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  hint: { paddingBottom: spacing.sm },
});
