import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '@/components/ui/chart-legend';
import { InlineButton } from '@/components/ui/inline-button';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVerdictStatus } from '@/lib/price/presentation';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

import { OfferChart } from './offer-chart';
import { OfferListDialog } from './offer-list-dialog';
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
        <InlineButton
          label={t('price.comparison.offerCount', { offerCount: result.offers.length })}
          icon={ChevronRight}
          onPress={() => setIsListOpen(true)}
        />
      </Row>
      <ChartLegend
        labels={[
          t('price.comparison.thisCar'),
          t('price.comparison.offers'),
          t('price.comparison.fairRange'),
        ]}
        colors={[markerColor, colors.textMuted, colors.info.solid]}
      />
      <OfferChart
        result={result}
        markerColor={markerColor}
        selectedOffer={selectedOffer}
        onSelect={(offer) => setSelectedUrl(offer?.url)}
      />
      {selectedOffer ? (
        <OfferRow offer={selectedOffer} askingPriceCents={result.listing.askingPriceCents} />
      ) : (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('price.comparison.hint', { date: formatDate(checkedAt) })}
        </Text>
      )}
      {isListOpen && <OfferListDialog result={result} onClose={() => setIsListOpen(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  hint: { paddingBottom: spacing.sm },
});
