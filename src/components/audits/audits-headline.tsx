import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ResultHeadline } from '@/components/ui/result-headline';
import { countDueAudits } from '@/lib/audits/audit-status';
import type { AuditPlan } from '@/lib/database/schema/fleet';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';

export function AuditsHeadline({ plans }: { plans: AuditPlan[] }) {
  const { t } = useLocale();
  const { overdueCount, soonCount } = countDueAudits(plans, useToday());
  const planText = t('audits.headline.plans', { count: plans.length });
  const soonText = t('audits.headline.soon', { count: soonCount });
  if (overdueCount > 0) {
    return (
      <ResultHeadline
        icon={TriangleAlert}
        status="danger"
        title={t('audits.headline.overdue', { count: overdueCount })}
        subtitle={soonCount > 0 ? `${soonText} · ${planText}` : planText}
      />
    );
  }
  if (soonCount > 0) {
    return (
      <ResultHeadline icon={CalendarClock} status="warning" title={soonText} subtitle={planText} />
    );
  }
  return (
    <ResultHeadline
      icon={CircleCheck}
      status="success"
      title={t('audits.headline.nothingDue')}
      subtitle={planText}
    />
  );
}
