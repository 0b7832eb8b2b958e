import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getBillingOverview, type Product } from '@/lib/api/generated';
import { ACCOUNT_QUERY_KEY, useAccount } from '@/lib/auth/use-account';
import { CREDITS_QUERY_KEY } from '@/lib/credits/use-credits';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import { buyProduct, restorePurchases } from './checkout';
import { deliverPurchases } from './delivery';
import { buildOffers } from './offers';

const OVERVIEW_QUERY_KEY = ['billing', 'overview'];

export function refreshBillingQueries(queryClient: QueryClient): Promise<unknown> {
  const queryKeys = [OVERVIEW_QUERY_KEY, CREDITS_QUERY_KEY, ACCOUNT_QUERY_KEY];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useBillingOverview() {
  return useQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    queryFn: async () => (await getBillingOverview()).data,
  });
}

export function useOffers(products: Product[]) {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'offers', products],
    queryFn: async () => {
      const storeProducts = await billing.getProducts(products.map((product) => product.id));
      if (storeProducts.length === 0) throw new Error(`store=${billing.store} sells no product`);
      return buildOffers(products, storeProducts);
    },
  });
}

/** One mutation for buying and restoring, since the store handles one request at a time. */
export function useCheckout() {
  const { billing } = useServices();
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target: Product | 'restore') =>
      target === 'restore' ? restorePurchases(billing) : buyProduct(billing, target, account.id),
    onSettled: () => refreshBillingQueries(queryClient),
  });
}

export type Checkout = ReturnType<typeof useCheckout>;

/** Sends interrupted purchases again on start, foreground and reconnect. */
export function useUnfinishedPurchaseDelivery(): void {
  const { t } = useLocale();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['billing', 'unfinished'],
    queryFn: async () => {
      const purchases = await billing.getUnfinishedPurchases();
      const { addedCreditCount, errors } = await deliverPurchases(billing, purchases);
      if (purchases.length > errors.length) await refreshBillingQueries(queryClient);
      if (addedCreditCount > 0) {
        showToast(t('billing.outcomes.credited.title', { credits: addedCreditCount }));
      }
      return addedCreditCount;
    },
  });
}
