import { Badge } from '@/components/ui/badge';
import { useOpenDamageCount } from '@/lib/damages/use-damages';
import { useLocale } from '@/lib/i18n/use-locale';

export function OpenDamagesBadge({ vehicleId }: { vehicleId?: string }) {
  const { t } = useLocale();
  const count = useOpenDamageCount(vehicleId);
  return count > 0 && <Badge status="warning" label={t('fleet.home.openCount', { count })} />;
}
