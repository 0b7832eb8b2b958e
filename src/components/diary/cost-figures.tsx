import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { FUEL_UNITS } from '@/lib/diary/consumption';
import { calculateCentsPerKm, sumAmounts } from '@/lib/diary/cost-summary';
import { formatFuelQuantity } from '@/lib/diary/format-entry';
import type { CostHistory } from '@/lib/diary/use-cost-history';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

/** The period's total, cost per km and consumption. */
export function CostFigures({
  history: { costs, distanceKm, consumptions },
}: {
  history: CostHistory;
}) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const totalCents = sumAmounts(costs);
  const rates = FUEL_UNITS.flatMap((unit) => {
    const consumption = consumptions[unit];
    if (!consumption) return [];
    const value = formatFuelQuantity(consumption.average, unit, locale);
    return [{ value, label: t('diary.history.per100Km') }];
  });
  const centsPerKm = calculateCentsPerKm(costs, distanceKm);
  if (centsPerKm !== null) {
    rates.unshift({ value: formatMoney(centsPerKm), label: t('diary.history.perKm') });
  }

  return (
    <Row gap="none" justify="space-between" wrap style={styles.figures}>
      <Column
        accessible
        role="group"
        aria-label={`${t('diary.history.total')}: ${formatMoney(totalCents)}`}
      >
        <Text variant="figureLarge">{formatMoney(totalCents)}</Text>
      </Column>
      <Row gap="lg">
        {rates.map(({ value, label }) => (
          <Column key={value} accessible role="group" aria-label={`${value} ${label}`}>
            <Text variant="figure">{value}</Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Moves up into the touch padding of the period picker.
  figures: { columnGap: spacing.lg, marginTop: -spacing.md, pointerEvents: 'none' },
});
