import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

const EXAMPLE_ROWS = [
  { date: '2026-03-14', amountCents: 6840 },
  { date: '2026-04-22', amountCents: 27_960 },
];

/** The smallest spreadsheet that can be imported. */
export function ExampleTable() {
  const { t, formatDate, formatMoney } = useLocale();
  return (
    <Column aria-hidden style={styles.table}>
      <List bordered>
        <Row justify="space-between" style={styles.row}>
          <Text variant="bodyStrong" tone="info">
            {t('diary.form.date')}
          </Text>
          <Text variant="bodyStrong" tone="info">
            {t('diary.form.amount')}
          </Text>
        </Row>
        {EXAMPLE_ROWS.map(({ date, amountCents }) => (
          <Row key={date} justify="space-between" style={styles.row}>
            <Text variant="small" tone="muted">
              {formatDate(date)}
            </Text>
            <Text variant="small" tone="muted">
              {formatMoney(amountCents)}
            </Text>
          </Row>
        ))}
      </List>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { minWidth: 240 },
  row: { paddingVertical: spacing.sm },
});
