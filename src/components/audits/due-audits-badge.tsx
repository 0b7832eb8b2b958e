import { Badge } from '@/components/ui/badge';
import { getAuditStatus } from '@/lib/audits/audit-status';
import { useAuditPlans } from '@/lib/audits/use-audits';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';

export function DueAuditsBadge({ vehicleId }: { vehicleId?: string }) {
  const { t } = useLocale();
  const today = useToday();
  const levels = useAuditPlans(vehicleId).map((plan) => getAuditStatus(plan, today).level);
  const count = levels.filter((level) => level !== 'later').length;
  return (
    count > 0 && (
      <Badge
        status={levels.includes('overdue') ? 'danger' : 'warning'}
        label={t('fleet.home.dueCount', { count })}
      />
    )
  );
}
