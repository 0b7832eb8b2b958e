import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/spacing';

interface BreakdownRowProps {
  label: string;
  value: string;
  /** The calculation that gives value. */
  detail?: string;
  isTotal?: boolean;
}

export function BreakdownRow({ label, value, detail, isTotal }: BreakdownRowProps) {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Column grow>
        <Text variant={isTotal ? 'bodyStrong' : 'body'}>{label}</Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Text variant={isTotal ? 'bodyStrong' : 'bodyMedium'} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
