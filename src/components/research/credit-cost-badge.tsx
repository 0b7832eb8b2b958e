import { Badge } from '@/components/ui/badge';
import { useLocale } from '@/lib/i18n/use-locale';

export function CreditCostBadge({ isFree }: { isFree?: boolean }) {
  const { t } = useLocale();
  if (isFree) return <Badge label={t('recalls.free')} status="success" />;
  return <Badge label={t('credits.count', { count: 1 })} />;
}
