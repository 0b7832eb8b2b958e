import { useLocalSearchParams } from 'expo-router';

import { AuditPlanFormScreen } from '@/components/audits/audit-plan-form-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { buildAuditPlanInput } from '@/lib/audits/audit-forms';
import { useAuditPlan } from '@/lib/audits/use-audits';

export default function EditAuditPlanScreen() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useAuditPlan(planId);
  if (!plan) return <MissingFleetScreen />;
  return (
    <AuditPlanFormScreen
      planId={plan.id}
      template={plan.template}
      input={buildAuditPlanInput(plan)}
    />
  );
}
