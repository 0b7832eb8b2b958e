import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row align="flex-start">
      <Icon icon={icon} tone="muted" size="small" />
      <Text variant="caption" tone="muted" grow>
        {text}
      </Text>
    </Row>
  );
}
