import { Badge } from '@/components/ui/badge';
import { countDueAudits } from '@/lib/audits/audit-status';
import { useAuditPlans } from '@/lib/audits/use-audits';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';

export function DueAuditsBadge({ vehicleId }: { vehicleId?: string }) {
  const { t } = useLocale();
  const { overdueCount, soonCount } = countDueAudits(useAuditPlans(vehicleId), useToday());
  const count = overdueCount + soonCount;
  return (
    count > 0 && (
      <Badge
        status={overdueCount > 0 ? 'danger' : 'warning'}
        label={t('fleet.home.dueCount', { count })}
      />
    )
  );
}
