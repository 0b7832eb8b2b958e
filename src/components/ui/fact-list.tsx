import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { OptionalLabelledValue } from '@/lib/documents/document';
import { spacing } from '@/theme/spacing';

import { Icon } from './icon';
import { List } from './list';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface Fact extends OptionalLabelledValue {
  onPress?(): void;
}

interface FactListProps {
  /** A fact without a value is not rendered. */
  facts: Fact[];
  bordered?: boolean;
}

function FactRow({ label, value, onPress }: Fact) {
  const content = (
    <Row gap="xs">
      <Row gap="none" justify="space-between" wrap style={styles.row}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text selectable={!onPress}>{value}</Text>
      </Row>
      {onPress && <Icon icon={ChevronRight} tone="muted" size="small" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

export function FactList({ facts, bordered }: FactListProps) {
  const presentFacts = facts.filter((fact) => fact.value);
  if (presentFacts.length === 0) return null;
  return (
    <List bordered={bordered}>
      {presentFacts.map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, columnGap: spacing.lg, paddingVertical: spacing.md },
});
