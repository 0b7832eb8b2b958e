import { useLocalSearchParams } from 'expo-router';

import { AuditCompletionScreen } from '@/components/audits/audit-completion-screen';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { useAuditPlan } from '@/lib/audits/use-audits';

export default function CompleteAuditScreen() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useAuditPlan(planId);
  if (!plan) return <MissingFleetScreen />;
  return <AuditCompletionScreen plan={plan} />;
}
