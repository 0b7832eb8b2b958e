import { StyleSheet } from 'react-native';

import { AiBadge } from '@/components/research/ai-badge';
import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { InvoiceLineType, InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

import { MarketComparisonBar } from './market-comparison-bar';

export function InvoiceLines({ result, type }: { result: InvoiceResult; type: InvoiceLineType }) {
  const { t, formatMoney } = useLocale();
  const lines = result.lines.filter((line) => line.type === type);
  if (lines.length === 0) return null;
  return (
    <Section
      title={t(`invoice.lineTypes.${type}`)}
      accessory={lines.some((line) => line.comparison) && <AiBadge content="estimate" />}
      gap="none"
    >
      <List>
        {lines.map(({ description, grossCents, comparison }, index) => (
          <Column key={index} gap="xs" style={styles.line}>
            <Row align="flex-start">
              <Text grow>{description}</Text>
              <Column>
                <Text variant="bodyStrong">{formatMoney(grossCents, result.currency)}</Text>
              </Column>
            </Row>
            {comparison && (
              <MarketComparisonBar comparison={comparison} rangeLabel={t('invoice.marketRange')} />
            )}
          </Column>
        ))}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.md } });
