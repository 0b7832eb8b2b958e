import type { Plan, Product, Store, Subscription } from '@/lib/api/generated';
import type { PurchaseRequest, StoreProduct } from '@/services/billing';

/** A product of the server's catalog, with the store's price. */
export type Offer = Product & StoreProduct;
export type PlanOffer = Offer & { plan: Plan };

interface Offers {
  packs: Offer[];
  plans: PlanOffer[];
}

type PlanAction = 'subscribe' | 'upgrade' | 'downgrade' | 'current' | 'scheduled' | 'otherStore';

const PLAN_RANKS: Record<Plan, number> = { free: 0, personal_pro: 1, business: 2, business_pro: 3 };

export function includesPlan(plan: Plan, requiredPlan: Plan): boolean {
  return PLAN_RANKS[plan] >= PLAN_RANKS[requiredPlan];
}

export function buildOffers(products: Product[], storeProducts: StoreProduct[]): Offers {
  const offers = products.flatMap((product) => {
    const storeProduct = storeProducts.find(({ id }) => id === product.id);
    return storeProduct ? [{ ...product, ...storeProduct }] : [];
  });
  return {
    packs: offers.filter((offer) => offer.plan === null),
    plans: offers.filter((offer): offer is PlanOffer => offer.plan !== null),
  };
}

export function getPricePerCredit(pack: Offer): number {
  return pack.price / pack.creditCount;
}

/** Relative to the pack with the most expensive credits; rounded down, so it never overstates. */
export function calculateSavingPercent(pack: Offer, packs: Offer[]): number {
  const highestPrice = Math.max(...packs.map(getPricePerCredit));
  return Math.floor(100 - 100 * (getPricePerCredit(pack) / highestPrice));
}

/** Returns what choosing plan means on a device that buys from store. */
export function getPlanAction(
  plan: Plan,
  subscription: Subscription | null,
  store: Store,
): PlanAction {
  if (!subscription) return 'subscribe';
  if (subscription.store !== store) return 'otherStore';
  if (subscription.plan === plan) return 'current';
  if (subscription.renewalPlan === plan) return 'scheduled';
  return includesPlan(plan, subscription.plan) ? 'upgrade' : 'downgrade';
}

export function getReplacement(
  { plan }: Product,
  subscription: Subscription | null,
): Pick<PurchaseRequest, 'replacedProductId' | 'isDowngrade'> {
  if (!plan || !subscription) return {};
  return {
    replacedProductId: subscription.productId,
    isDowngrade: !includesPlan(plan, subscription.plan),
  };
}
