import type { Billing, StorePurchase } from '@/services/billing';
import type { SecureStorage } from '@/services/secure-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

const CUSTOMER_STORAGE_KEY = 'fake-store-customer';

const SAMPLE_PRICES = {
  credits_5: 2.99,
  credits_15: 6.99,
  credits_50: 17.99,
  personal_pro_monthly: 3.99,
  business_monthly: 14.99,
  business_pro_monthly: 29.99,
};

export const PAYMENT_SHEET_TITLE = 'Fake store';
export const PAYMENT_OUTCOMES = ['Cancel', 'Fail', 'Succeed'] as const;

export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

interface FakeBillingOptions {
  store: Billing['store'];
  apiUrl: string;
  storage: SecureStorage;
  showPaymentSheet(productId: string): Promise<PaymentOutcome>;
}

/** Buys from the development server's store, whose receipts pass the real verification there. */
export function createFakeBilling(options: FakeBillingOptions): Billing {
  const { store, apiUrl, storage, showPaymentSheet } = options;
  const customerId = storage.getItem(CUSTOMER_STORAGE_KEY) ?? randomUUID();
  storage.setItem(CUSTOMER_STORAGE_KEY, customerId);
  const customerUrl = `${apiUrl}/dev/store/customers/${customerId}`;
  const currency = 'EUR';
  const priceFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency });

  async function fetchPurchases(listName: 'unfinishedPurchases' | 'subscriptions') {
    const response = await axios.get<Record<typeof listName, StorePurchase[]>>(customerUrl);
    return response.data[listName];
  }

  return {
    store,
    getProducts: async (productIds) =>
      Object.entries(SAMPLE_PRICES)
        .filter(([id]) => productIds.includes(id))
        .map(([id, price]) => ({ id, price, currency, displayPrice: priceFormat.format(price) })),
    async purchaseProduct(request) {
      const outcome = await showPaymentSheet(request.productId);
      if (outcome === 'Cancel') return { status: 'cancelled' };
      if (outcome === 'Fail') throw new Error(`Payment for productId=${request.productId} failed`);
      const order = { ...request, store };
      const response = await axios.post<StorePurchase>(`${customerUrl}/purchases`, order);
      return { status: 'purchased', purchase: response.data };
    },
    restorePurchases: () => fetchPurchases('subscriptions'),
    getUnfinishedPurchases: () => fetchPurchases('unfinishedPurchases'),
    async finishPurchase(purchaseId) {
      await axios.post(`${customerUrl}/purchases/${purchaseId}/finish`);
    },
  };
}
