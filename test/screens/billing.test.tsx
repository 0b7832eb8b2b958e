import { screen, userEvent } from '@testing-library/react-native';

import { redeemStoreReceipt } from '@/lib/api/generated';
import type { Billing, StorePurchase } from '@/services/billing';

import { buildRequestOptions, createAccount, devApi } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function renderCreditsScreen(overrides: Partial<Billing>) {
  const billing = { ...createTestServices().billing, ...overrides };
  await renderApp('/credits', await createAccount(), { billing });
}

async function buyPack() {
  await userEvent.press(await screen.findByLabelText(/^Buy 5 credits/));
}

async function createGooglePlaySubscriber() {
  const credentials = await createAccount();
  const accountId = credentials.account.id;
  const product = { store: 'google_play', productId: 'business_monthly' } as const;
  const { data } = await devApi.post<StorePurchase>(`/store/customers/${accountId}/purchases`, {
    ...product,
    accountId,
  });
  const body = { ...product, receipt: data.receipt };
  await redeemStoreReceipt({ ...buildRequestOptions(credentials), body });
  return credentials;
}

it('shows the balance on the Account tab', async () => {
  await renderApp('/account', await createAccount({ balance: 7 }));

  expect(await screen.findByText('7 credits available')).toBeOnTheScreen();
});

it('preselects the plan that the link names', async () => {
  await renderApp('/credits?plan=business', await createAccount());

  expect(await screen.findByText('Subscribe to Business')).toBeOnTheScreen();
});

it('leaves a purchase unfinished if the server rejects its receipt', async () => {
  const finishPurchase = jest.fn();
  const purchase = { id: '1', productId: 'credits_5', receipt: 'forged' };
  await renderCreditsScreen({
    purchaseProduct: async () => ({ status: 'purchased', purchase }),
    finishPurchase,
  });

  await buyPack();

  expect(await screen.findByText(/^The store didn’t confirm this purchase/)).toBeOnTheScreen();
  expect(finishPurchase).not.toHaveBeenCalled();
});

it('finishes a purchase that the server has confirmed', async () => {
  const finishPurchase = jest.fn();
  await renderCreditsScreen({ finishPurchase });

  await buyPack();

  expect(await screen.findByText('5 credits added')).toBeOnTheScreen();
  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

it('explains a payment that awaits approval', async () => {
  await renderCreditsScreen({ purchaseProduct: async () => ({ status: 'pending' }) });

  await buyPack();

  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
});

it('reports a store that returns no prices', async () => {
  await renderCreditsScreen({ getProducts: async () => [] });

  expect(await screen.findByText('Prices didn’t load')).toBeOnTheScreen();
});

it('sells no plan to a subscriber of the other store', async () => {
  await renderApp('/credits', await createGooglePlaySubscriber());

  expect(await screen.findByText(/^Google bills your subscription/)).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Business Pro')).not.toBeOnTheScreen();
  expect(screen.queryByText(/renews automatically/)).not.toBeOnTheScreen();
});
