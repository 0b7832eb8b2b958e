import { locales } from '@/lib/i18n/locale';

import { describeRenewal } from './describe-renewal';

const subscription = {
  store: 'app_store',
  productId: 'business_monthly',
  plan: 'business',
  expiresAt: '2027-02-09T11:00:00Z',
} as const;

it.each([
  ['business', 'Renews on 9 Feb 2027'],
  ['personal_pro', 'Changes to Personal Pro on 9 Feb 2027'],
  [null, 'Ends on 9 Feb 2027'],
] as const)('describes renewalPlan=%s', (renewalPlan, expectedText) => {
  expect(describeRenewal({ ...subscription, renewalPlan }, locales.en)).toBe(expectedText);
});
