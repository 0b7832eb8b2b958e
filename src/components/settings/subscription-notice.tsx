import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openStorePage } from '@/lib/billing/store-links';
import { useBillingOverview } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

/** Also shown without a known subscription, since a store can hold one that was never redeemed. */
export function SubscriptionNotice() {
  const { t } = useLocale();
  const { billing } = useServices();
  const subscription = useBillingOverview().data?.subscription;
  const store = subscription?.store ?? billing.store;
  const message = t('settings.deletion.subscription.message', {
    store: t(`settings.deletion.subscription.stores.${store}`),
  });
  if (!subscription?.renewalPlan) return <Notice message={message} />;

  const plan = t(`billing.plans.${subscription.renewalPlan}`);
  return (
    <Notice
      status="warning"
      title={t('settings.deletion.subscription.title', { plan })}
      message={message}
    >
      <Button
        label={t('settings.deletion.subscription.cancel')}
        trailingIcon={ArrowUpRight}
        variant="secondary"
        compact
        onPress={() => openStorePage(store, 'subscriptions')}
      />
    </Notice>
  );
}
