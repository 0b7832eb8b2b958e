import { useEffect } from 'react';

import { CoinStacks } from '@/components/credits/coin-stacks';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconPlate } from '@/components/ui/icon-plate';
import { STATUS_ICONS } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/api/errors';
import type { CheckoutOutcome } from '@/lib/billing/checkout';
import type { Checkout } from '@/lib/billing/use-billing';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Status } from '@/theme/colors';
import { sizes } from '@/theme/sizes';

import { PlanCard } from './plan-card';

const OUTCOME_STATUSES: Record<CheckoutOutcome, Status> = {
  credited: 'success',
  subscribed: 'success',
  scheduled: 'success',
  restored: 'success',
  pending: 'info',
  nothingToRestore: 'info',
  otherStore: 'info',
  unconfirmed: 'warning',
  failed: 'danger',
};

/** Reports the outcome or the error of a settled checkout. */
export function CheckoutDialog({ checkout }: { checkout: Checkout }) {
  const { t } = useLocale();
  const { data: outcome, error, variables: target, reset } = checkout;
  const status = outcome ? OUTCOME_STATUSES[outcome] : 'danger';
  useEffect(() => {
    if (status === 'success') playSuccessHaptic();
  }, [status]);
  if (!outcome && !error) return null;

  const product = target === 'restore' ? undefined : target;
  const plan = product?.plan ?? 'free';
  const values = { credits: product?.creditCount ?? 0, plan: t(`billing.plans.${plan}`) };
  return (
    <Dialog
      title={outcome ? t(`billing.outcomes.${outcome}.title`, values) : t('billing.errorTitle')}
      onClose={reset}
    >
      {outcome === 'subscribed' && <PlanCard plan={plan} />}
      <Row gap="lg">
        {outcome === 'credited' || outcome === 'subscribed' ? (
          <CoinStacks size="large" width={sizes.control} />
        ) : (
          <IconPlate icon={STATUS_ICONS[status]} status={status} size="large" />
        )}
        <Text grow>
          {outcome ? t(`billing.outcomes.${outcome}.message`, values) : getErrorMessage(error, t)}
        </Text>
      </Row>
      <Button label={t('billing.dismiss')} onPress={reset} />
    </Dialog>
  );
}
