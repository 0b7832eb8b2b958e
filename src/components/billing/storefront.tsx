import { BalanceCard } from '@/components/credits/balance-card';
import { CreditLedger } from '@/components/credits/credit-ledger';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { SplitLayout } from '@/components/ui/split-layout';
import type { BillingOverview, Plan } from '@/lib/api/generated';
import { useCheckout, useOffers } from '@/lib/billing/use-billing';
import { useCreditBalance, useCreditLedger } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

import { CheckoutDialog } from './checkout-dialog';
import { PackList } from './pack-list';
import { PlanPicker } from './plan-picker';
import { StoreActions } from './store-actions';
import { SubscriptionPanel } from './subscription-panel';

interface StorefrontProps extends BillingOverview {
  /** Preselects this plan, and shows the plans before the packs. */
  suggestedPlan?: Plan;
}

export function Storefront({ products, subscription, suggestedPlan }: StorefrontProps) {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const ledger = useCreditLedger();
  // Only the ledger has a retry button, so it also supplies a balance that failed to load.
  const balance = useCreditBalance() ?? ledger.data?.pages[0]?.balance;
  const offers = useOffers(products);
  const checkout = useCheckout();

  const creditsColumn = (
    <>
      {balance !== undefined && <BalanceCard balance={balance} />}
      {subscription && <SubscriptionPanel subscription={subscription} />}
      {offers.data && <PackList packs={offers.data.packs} checkout={checkout} />}
      {isTablet && <CreditLedger />}
    </>
  );
  const plansColumn = (
    <>
      {offers.isPending && <Skeleton heights={[220, 220]} />}
      {offers.isLoadingError && (
        <Notice
          status="warning"
          title={t('billing.noPrices.title')}
          message={t('billing.noPrices.message')}
        >
          <Button label={t('common.retry')} compact onPress={offers.refetch} />
        </Notice>
      )}
      {offers.data && (
        <PlanPicker
          initialPlan={suggestedPlan}
          offers={offers.data.plans}
          subscription={subscription}
          checkout={checkout}
        />
      )}
      <StoreActions checkout={checkout} />
    </>
  );
  return (
    <>
      {suggestedPlan ? (
        <SplitLayout primary={plansColumn} secondary={creditsColumn} />
      ) : (
        <SplitLayout primary={creditsColumn} secondary={plansColumn} />
      )}
      {!isTablet && <CreditLedger />}
      <CheckoutDialog checkout={checkout} />
    </>
  );
}
