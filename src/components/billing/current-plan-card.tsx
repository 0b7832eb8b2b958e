import { router } from 'expo-router';

import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/lib/auth/use-account';
import { describeRenewal } from '@/lib/billing/describe-renewal';
import { useBillingOverview } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';

import { PlanCard } from './plan-card';

export function CurrentPlanCard() {
  const locale = useLocale();
  const { plan } = useAccount();
  const subscription = useBillingOverview().data?.subscription;
  const summary = locale.t(plan === 'free' ? 'billing.freeSummary' : 'billing.features.vehicles');
  return (
    <Touchable onPress={() => router.navigate('/credits')}>
      <PlanCard
        plan={plan}
        description={subscription ? describeRenewal(subscription, locale) : summary}
      />
    </Touchable>
  );
}
