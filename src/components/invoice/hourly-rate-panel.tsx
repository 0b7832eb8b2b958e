import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { HourlyRate } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { MarketComparisonBar } from './market-comparison-bar';
import { MarketComparisonCaption } from './market-comparison-caption';

export function HourlyRatePanel({ hourlyRate }: { hourlyRate: HourlyRate }) {
  const { t, formatMoney } = useLocale();
  const { comparison, workshopType, assumedWorkUnitsPerHour: unitCount } = hourlyRate;
  const notes = [
    t('invoice.hourlyRate.note'),
    unitCount !== null && t('invoice.hourlyRate.assumption', { unitCount }),
  ];
  return (
    <Panel>
      <Row>
        <Text role="heading" variant="bodyStrong" grow>
          {t('invoice.hourlyRate.title')}
        </Text>
        <Text variant="figure">{formatMoney(comparison.amountCents)}</Text>
      </Row>
      <MarketComparisonBar comparison={comparison} />
      <MarketComparisonCaption
        comparison={comparison}
        rangeLabel={t(`invoice.hourlyRate.references.${workshopType}`)}
      />
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Panel>
  );
}
