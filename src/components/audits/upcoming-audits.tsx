import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useAuditPlans } from '@/lib/audits/use-audits';
import { useLocale } from '@/lib/i18n/use-locale';

import { AuditPlanRow } from './audit-plan-row';

const MAX_PLAN_COUNT = 3;

export function UpcomingAudits() {
  const { t } = useLocale();
  const plans = useAuditPlans().slice(0, MAX_PLAN_COUNT);
  if (plans.length === 0) return null;
  return (
    <Section title={t('audits.upcoming')} gap="none">
      <List>
        {plans.map((plan) => (
          <AuditPlanRow key={plan.id} plan={plan} />
        ))}
      </List>
    </Section>
  );
}
