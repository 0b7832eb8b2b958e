import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

export function PhotoPrivacyNote({ text }: { text?: string }) {
  const { t } = useLocale();
  return (
    <Row align="flex-start">
      <Icon icon={ShieldCheck} tone="muted" size="small" />
      <Text variant="caption" tone="muted" grow>
        {text ?? t('research.photosDiscarded')}
      </Text>
    </Row>
  );
}
