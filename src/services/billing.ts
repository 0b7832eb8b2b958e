export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  price: number;
  currency: string;
}

export interface StorePurchase {
  id: string;
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

export interface PurchaseRequest {
  productId: string;
  /** The store writes it into the receipt, which binds the purchase to the account. */
  accountId: string;
  /** The running subscription. Only Google Play needs it; Apple uses the subscription group. */
  replacedProductId?: string;
  isDowngrade?: boolean;
}

type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' };

export interface Billing {
  store: 'app_store' | 'google_play';
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Opens the store's payment sheet, and rejects if the payment fails. */
  purchaseProduct(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Returns the running subscriptions. The store may ask the user to sign in. */
  restorePurchases(): Promise<StorePurchase[]>;
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call only after the server has confirmed the purchase. */
  finishPurchase(purchaseId: string): Promise<void>;
}
