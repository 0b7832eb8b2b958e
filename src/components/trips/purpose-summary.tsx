import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumDistances, TRIP_PURPOSES, type TripTotal } from '@/lib/trips/totals';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { usePurposeStyles } from './purpose-appearance';
import { PurposeBar } from './purpose-bar';

export function PurposeSummary({ totals }: { totals: TripTotal[] }) {
  const { t, formatMileage } = useLocale();
  const purposeStyles = usePurposeStyles();
  const totalKm = sumDistances(totals);
  return (
    <Column gap="md">
      <Text variant="figureLarge">{formatMileage(totalKm)}</Text>
      <PurposeBar totals={totals} maxKm={totalKm} height={spacing.lg} />
      <Row justify="space-between" wrap>
        {TRIP_PURPOSES.map((purpose) => (
          <Column key={purpose} accessible>
            <Row gap="xs">
              <View style={[styles.dot, purposeStyles[purpose]]} />
              <Text variant="caption" tone="muted">
                {t(`trips.purposes.${purpose}`)}
              </Text>
            </Row>
            <Text variant="figure">{formatMileage(sumDistances(totals, purpose))}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
