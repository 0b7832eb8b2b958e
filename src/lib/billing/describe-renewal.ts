import type { Subscription } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

export function describeRenewal(subscription: Subscription, { t, formatDate }: Locale): string {
  const { plan, renewalPlan, expiresAt } = subscription;
  const date = formatDate(expiresAt);
  if (!renewalPlan) return t('billing.renewal.ends', { date });
  if (renewalPlan === plan) return t('billing.renewal.renews', { date });
  return t('billing.renewal.changes', { date, plan: t(`billing.plans.${renewalPlan}`) });
}
