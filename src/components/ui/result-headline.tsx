import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Status } from '@/theme/colors';

import { Column } from './column';
import { IconPlate } from './icon-plate';
import { Row } from './row';
import { Text } from './text';

interface ResultHeadlineProps {
  icon: LucideIcon;
  status: Status;
  title: string;
  subtitle: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ResultHeadline({ icon, status, title, subtitle, children }: ResultHeadlineProps) {
  return (
    <Row gap="lg">
      <IconPlate icon={icon} status={status} size="large" />
      <Column gap="xs" grow>
        <Text role="heading" aria-live="polite" variant="title">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
