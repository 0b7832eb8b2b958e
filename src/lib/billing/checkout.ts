import type { AppErrorCode } from '@/lib/api/error-code';
import { getErrorCode } from '@/lib/api/errors';
import { getBillingOverview, type Product } from '@/lib/api/generated';
import type { Billing, StorePurchase } from '@/services/billing';

import { deliverPurchase, deliverPurchases } from './delivery';
import { getReplacement } from './offers';

export type CheckoutOutcome =
  | 'credited'
  | 'subscribed'
  | 'scheduled'
  | 'pending'
  | 'unconfirmed'
  | 'failed'
  | 'otherStore'
  | 'restored'
  | 'nothingToRestore';

/** Sending the receipt again does not change these results. */
const FINAL_ERROR_CODES: AppErrorCode[] = [
  'invalid_receipt',
  'purchase_of_other_account',
  'purchase_refunded',
  'already_subscribed',
];

/** Returns false after a temporary failure. */
async function tryDeliverPurchase(billing: Billing, purchase: StorePurchase): Promise<boolean> {
  try {
    await deliverPurchase(billing, purchase);
    return true;
  } catch (error) {
    if (FINAL_ERROR_CODES.includes(getErrorCode(error))) throw error;
    return false;
  }
}

/** Returns null if the user cancels. */
export async function buyProduct(
  billing: Billing,
  product: Product,
  accountId: string,
): Promise<CheckoutOutcome | null> {
  // Not from the cache: another device may have subscribed, or the server may be unreachable.
  const { subscription } = (await getBillingOverview()).data;
  if (product.plan && subscription && subscription.store !== billing.store) return 'otherStore';

  const replacement = getReplacement(product, subscription);
  const result = await billing
    .purchaseProduct({ productId: product.id, accountId, ...replacement })
    .catch(() => ({ status: 'failed' as const }));
  if (result.status === 'cancelled') return null;
  if (result.status !== 'purchased') return result.status;
  if (!(await tryDeliverPurchase(billing, result.purchase))) return 'unconfirmed';
  if (!product.plan) return 'credited';
  return replacement.isDowngrade ? 'scheduled' : 'subscribed';
}

export async function restorePurchases(billing: Billing): Promise<CheckoutOutcome> {
  const subscriptions = await billing.restorePurchases();
  const purchases = [...subscriptions, ...(await billing.getUnfinishedPurchases())];
  const { errors } = await deliverPurchases(billing, purchases);
  if (errors.length > 0) throw errors[0];
  return purchases.length > 0 ? 'restored' : 'nothingToRestore';
}
