import type { LucideIcon } from 'lucide-react-native';

import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Status } from '@/theme/colors';

interface ResultHeadlineProps {
  icon: LucideIcon;
  status: Status;
  title: string;
  subtitle: string;
}

export function ResultHeadline({ icon, status, title, subtitle }: ResultHeadlineProps) {
  return (
    <Row gap="lg">
      <IconPlate icon={icon} status={status} size="large" />
      <Column grow>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
