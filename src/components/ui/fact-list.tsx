import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';

import { List } from './list';
import { Row } from './row';
import { Text } from './text';

interface FactListProps {
  /** A fact without a value is not rendered. */
  facts: { label: string; value: string | null | undefined }[];
  bordered?: boolean;
}

export function FactList({ facts, bordered }: FactListProps) {
  const presentFacts = facts.filter((fact) => fact.value);
  if (presentFacts.length === 0) return null;
  return (
    <List bordered={bordered}>
      {presentFacts.map(({ label, value }, index) => (
        <Row key={index} gap="none" justify="space-between" wrap style={styles.row}>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Row>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.lg, paddingVertical: spacing.md } });
