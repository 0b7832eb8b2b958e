import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';

export function AiBadge({ content }: { content: 'text' | 'estimate' }) {
  const { t } = useLocale();
  return <Badge label={t(`research.ai.${content}`)} status="info" />;
}
