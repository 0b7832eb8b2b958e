import { getErrorCode } from '@/lib/api/errors';
import { redeemStoreReceipt } from '@/lib/api/generated';
import type { Billing, StorePurchase } from '@/services/billing';

/** Returns the number of credits added. Until it is finished, the store keeps the purchase. */
export async function deliverPurchase(billing: Billing, purchase: StorePurchase): Promise<number> {
  const { id, productId, receipt } = purchase;
  try {
    const response = await redeemStoreReceipt({
      body: { store: billing.store, productId, receipt },
    });
    await billing.finishPurchase(id);
    return response.data.addedCreditCount;
  } catch (error) {
    if (getErrorCode(error) === 'purchase_refunded') await billing.finishPurchase(id);
    throw error;
  }
}

/** A rejected purchase does not block the others. */
export async function deliverPurchases(
  billing: Billing,
  purchases: StorePurchase[],
): Promise<{ addedCreditCount: number; errors: unknown[] }> {
  let addedCreditCount = 0;
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    try {
      addedCreditCount += await deliverPurchase(billing, purchase);
    } catch (error) {
      errors.push(error);
    }
  }
  return { addedCreditCount, errors };
}
