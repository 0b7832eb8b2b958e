import type { ReactNode } from 'react';

import type { Spacing } from '@/theme/spacing';

import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  gap?: Spacing;
  children: ReactNode;
}

export function Section({ title, accessory, gap = 'md', children }: SectionProps) {
  return (
    <Column gap={gap}>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
