import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { IconPlate } from '@/components/ui/icon-plate';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';

interface AddMethodProps {
  icon: LucideIcon;
  title: string;
  description: string;
  badge?: ReactNode;
  onPress(): void;
  /** A picture below the text. */
  children?: ReactNode;
}

export function AddMethod({ icon, title, description, badge, onPress, children }: AddMethodProps) {
  return (
    <Panel gap="lg" onPress={onPress}>
      <Row gap="md">
        <IconPlate icon={icon} />
        <Column grow>
          <Row wrap>
            <Text variant="bodyStrong">{title}</Text>
            {badge}
          </Row>
          <Text variant="small" tone="muted">
            {description}
          </Text>
        </Column>
        <Icon icon={ChevronRight} tone="muted" size="small" />
      </Row>
      {children}
    </Panel>
  );
}
