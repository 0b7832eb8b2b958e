import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatYearAndMileage, getVerdictStatus } from '@/lib/price/presentation';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/use-theme';

export function CheckedCarRow({ result }: { result: PriceCheckResult }) {
  const locale = useLocale();
  const colors = useColors();
  const status = getVerdictStatus(result);
  return (
    <Row accessible style={[styles.row, { backgroundColor: colors[status].fill }]}>
      <Column grow>
        <Text variant="bodyStrong" tone={status}>
          {locale.t('price.comparison.thisCar')}
        </Text>
        <Text variant="small">{formatYearAndMileage(result.listing, locale)}</Text>
      </Column>
      <Text variant="figure">{locale.formatRoundedMoney(result.listing.askingPriceCents)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md, borderRadius: radius.base } });
