import type { Subscription } from '@/lib/api/generated';

import {
  buildOffers,
  calculateSavingPercent,
  getPlanAction,
  getReplacement,
  type Offer,
} from './offers';

const subscription: Subscription = {
  store: 'app_store',
  productId: 'business_monthly',
  plan: 'business',
  renewalPlan: 'business',
  expiresAt: '2027-02-09T10:00:00Z',
};

function buildPack(creditCount: number, price: number): Offer {
  const id = `credits_${creditCount}`;
  return { id, plan: null, creditCount, price, displayPrice: `€${price}`, currency: 'EUR' };
}

it('omits a product that the store does not sell', () => {
  const soldPack = buildPack(5, 2.99);

  const offers = buildOffers([soldPack, buildPack(15, 6.99)], [soldPack]);

  expect(offers).toEqual({ packs: [soldPack], plans: [] });
});

it('rounds savings down', () => {
  const packs = [buildPack(5, 2.99), buildPack(15, 6.99), buildPack(50, 17.99)];

  expect(packs.map((pack) => calculateSavingPercent(pack, packs))).toEqual([0, 22, 39]);
});

it.each([
  ['personal_pro', 'app_store', 'downgrade'],
  ['business', 'app_store', 'current'],
  ['business_pro', 'app_store', 'upgrade'],
  ['business_pro', 'google_play', 'otherStore'],
] as const)('treats %s in %s as %s for a Business subscriber', (plan, store, expectedAction) => {
  expect(getPlanAction(plan, subscription, store)).toBe(expectedAction);
});

it('replaces the running subscription on a downgrade', () => {
  const product = { id: 'personal_pro_monthly', plan: 'personal_pro', creditCount: 10 } as const;

  expect(getReplacement(product, subscription)).toEqual({
    replacedProductId: 'business_monthly',
    isDowngrade: true,
  });
});

it('replaces nothing with a pack', () => {
  expect(getReplacement(buildPack(5, 2.99), subscription)).toEqual({});
});
