import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/spacing';

import { Column } from './column';
import { Icon } from './icon';
import { Panel } from './panel';
import { Row } from './row';
import { Text } from './text';

interface ActionTileProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  badge?: ReactNode;
  onPress(): void;
}

export function ActionTile({ icon, title, description, badge, onPress }: ActionTileProps) {
  return (
    <Panel gap="lg" onPress={onPress} style={styles.tile}>
      <Row justify="space-between">
        <Icon icon={icon} size="large" />
        {badge}
      </Row>
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingHorizontal: spacing.md } });
