import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Plan, Subscription } from '@/lib/api/generated';
import { useAccount } from '@/lib/auth/use-account';
import { getPlanAction, includesPlan, type PlanOffer } from '@/lib/billing/offers';
import type { Checkout } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import { PlanFeatures } from './plan-features';
import { PlanTile } from './plan-tile';

interface PlanPickerProps {
  offers: PlanOffer[];
  subscription: Subscription | null;
  checkout: Checkout;
  initialPlan?: Plan;
}

export function PlanPicker({ offers, subscription, checkout, initialPlan }: PlanPickerProps) {
  const { t } = useLocale();
  const { store } = useServices().billing;
  const account = useAccount();
  const nextHigherOffer = offers.find(({ plan }) => !includesPlan(account.plan, plan));
  const [selectedPlan, setSelectedPlan] = useState(initialPlan ?? nextHigherOffer?.plan);
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers.at(-1);
  if (!selectedOffer) return null;

  const action = getPlanAction(selectedOffer.plan, subscription, store);
  const values = {
    plan: t(`billing.plans.${selectedOffer.plan}`),
    price: selectedOffer.displayPrice,
    provider: t(`billing.providers.${subscription?.store ?? store}`),
  };
  return (
    <Section title={t('billing.plansTitle')}>
      <Column gap="lg">
        <Row role="radiogroup" aria-label={t('billing.plansTitle')} align="stretch">
          {offers.map((offer) => (
            <PlanTile
              key={offer.id}
              offer={offer}
              isSelected={offer === selectedOffer}
              onPress={() => setSelectedPlan(offer.plan)}
            />
          ))}
        </Row>
        <PlanFeatures offer={selectedOffer} />
        {action === 'current' || action === 'scheduled' || action === 'otherStore' ? (
          <Notice message={t(`billing.planNotices.${action}`, values)} />
        ) : (
          <Column gap="sm">
            <Button
              label={t(`billing.planActions.${action}.label`, values)}
              disabled={checkout.isPending}
              loading={checkout.isPending && checkout.variables === selectedOffer}
              onPress={() => checkout.mutate(selectedOffer)}
            />
            <Text variant="captionMedium" align="center">
              {t(`billing.planActions.${action}.hint`, values)}
            </Text>
          </Column>
        )}
        {action !== 'otherStore' && (
          <Text variant="caption" tone="muted">
            {t('billing.renewalTerms', values)}
          </Text>
        )}
      </Column>
    </Section>
  );
}
