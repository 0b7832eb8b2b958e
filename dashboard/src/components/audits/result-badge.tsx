import { Badge } from '~/components/ui/badge';
import { useLocale } from '~/lib/preferences';

export function ResultBadge({ isPassed }: { isPassed: boolean }) {
  const { t } = useLocale();
  if (isPassed) return <Badge label={t('audits.results.passed')} status="success" />;
  return <Badge label={t('audits.complete.failed')} status="danger" />;
}
