import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { InvoiceLine } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

import { MarketComparisonBar } from './market-comparison-bar';
import { MarketComparisonCaption } from './market-comparison-caption';

export function InvoiceLineRow({ line, currency }: { line: InvoiceLine; currency: string }) {
  const { t, formatMoney } = useLocale();
  const { description, grossCents, comparison } = line;
  return (
    <Column gap="xs" style={styles.line}>
      <Row align="flex-start">
        <Text variant="bodyMedium" grow>
          {description}
        </Text>
        <Column>
          <Text variant="bodyStrong">{formatMoney(grossCents, currency)}</Text>
        </Column>
      </Row>
      {comparison?.level === 'high' && <MarketComparisonBar comparison={comparison} />}
      {comparison && (
        <MarketComparisonCaption comparison={comparison} rangeLabel={t('invoice.marketRange')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.md } });
