import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { CalendarMonth } from '@/lib/diary/period';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

interface MonthHeaderProps {
  month: CalendarMonth;
  subtotalCents: number;
}

export function MonthHeader({ month, subtotalCents }: MonthHeaderProps) {
  const { formatDate, formatMoney } = useLocale();
  return (
    <Row accessible role="heading" justify="space-between" style={styles.header}>
      <Text variant="label" tone="muted">
        {formatDate(month, 'monthYear')}
      </Text>
      <Text variant="label" tone="muted">
        {formatMoney(subtotalCents)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md } });
