import { StyleSheet } from 'react-native';

import type { CalendarMonth } from '@/lib/dates/calendar-month';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

import { Row } from './row';
import { Text } from './text';

interface MonthHeaderProps {
  month: CalendarMonth;
  subtotal: string;
}

export function MonthHeader({ month, subtotal }: MonthHeaderProps) {
  const { formatDate } = useLocale();
  return (
    <Row accessible role="heading" justify="space-between" style={styles.header}>
      <Text variant="label" tone="muted">
        {formatDate(month, 'monthYear')}
      </Text>
      <Text variant="label" tone="muted">
        {subtotal}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md } });
