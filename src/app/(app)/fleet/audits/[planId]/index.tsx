import { useLocalSearchParams } from 'expo-router';

import { AuditPlanScreen } from '@/components/audits/audit-plan-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useAuditPlan } from '@/lib/audits/use-audits';

export default function AuditScreen() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useAuditPlan(planId);
  if (!plan) return <MissingFleetScreen />;
  return <AuditPlanScreen plan={plan} />;
}
