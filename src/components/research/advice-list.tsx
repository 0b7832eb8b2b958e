import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { iconSizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';

interface AdviceListProps {
  items: string[];
  /** Without an icon the items are numbered. */
  icon?: LucideIcon;
}

export function AdviceList({ items, icon }: AdviceListProps) {
  return (
    <List>
      {items.map((item, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.marker}>
            {icon ? (
              <Icon icon={icon} tone="muted" />
            ) : (
              <Text variant="figure" tone="muted">
                {index + 1}
              </Text>
            )}
          </View>
          <Text selectable grow>
            {item}
          </Text>
        </Row>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  marker: { minWidth: iconSizes.medium, alignItems: 'center' },
});
