import { API_URL } from '../support/addresses';
import { createAccount } from '../support/dev-api';
import { expect, openApp, pressButton, test } from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

const OVERVIEW_URL = `${API_URL}/billing`;

test('subscribing', async ({ page, t }) => {
  await openApp(page, '/account', await createAccount());
  await expect(page.getByText(t('credits.available', { count: 10 }))).toBeVisible();
  await saveScreenshot(page, 'account');

  await page.getByText(t('credits.title')).click();
  await expect(page.getByText(t('billing.packsDescription'))).toBeVisible();
  await saveScreenshot(page, 'credits');

  await page.getByRole('radio').nth(1).click();
  await pressButton(page, t('billing.planActions.subscribe.label', { plan: 'Business' }));
  await pressButton(page, 'Succeed');
  await expect(page.getByText(t('billing.dismiss'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'credits-welcome');

  await pressButton(page, t('billing.dismiss'));
  await page.getByText(t('credits.balance')).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'credits-subscribed');

  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'account-subscribed');
});

test('history', async ({ page, t }) => {
  await openApp(page, '/credits', await createAccount({ email: 'owner@example.com' }));
  await expect(page.getByText(t('credits.reasons.signup'))).toBeVisible();
  await saveScreenshot(page, 'credits-history');
});

test('pack and restore', async ({ page, t }) => {
  await openApp(page, '/credits', await createAccount());
  await page.getByText(t('credits.count', { count: 15 })).click();
  await pressButton(page, 'Succeed');
  await expect(page.getByText(t('billing.outcomes.credited.message'))).toBeVisible();
  await saveScreenshot(page, 'credits-credited');

  await pressButton(page, t('billing.dismiss'));
  await pressButton(page, t('billing.restore'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'credits-nothing-to-restore');
});

test('store without prices', async ({ page, t }) => {
  const json = { products: [], subscription: null };
  await page.route(OVERVIEW_URL, (route) => route.fulfill({ json }));
  await openApp(page, '/credits', await createAccount());
  await expect(page.getByText(t('billing.noPrices.title'))).toBeVisible();
  await saveScreenshot(page, 'credits-no-prices');
});

test('purchase problems', async ({ page, t }) => {
  await openApp(page, '/credits', await createAccount({ balance: 0 }));
  await page.route('**/billing/receipt', (route) => route.abort());
  for (const [buttonName, outcome] of [
    ['Fail', 'failed'],
    ['Succeed', 'unconfirmed'],
  ] as const) {
    await page.getByText(t('credits.count', { count: 15 })).click();
    await pressButton(page, buttonName);
    await expect(page.getByText(t(`billing.outcomes.${outcome}.title`))).toBeVisible();
    await saveScreenshot(page, `credits-${outcome}`);
    await pressButton(page, t('billing.dismiss'));
  }
});

test('cancelled subscription in the other store', async ({ page, t }) => {
  const subscription = {
    store: 'google_play',
    plan: 'personal_pro',
    renewalPlan: null,
    expiresAt: '2027-02-08T12:00:00Z',
  };
  await page.route(OVERVIEW_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), subscription } });
  });
  await openApp(
    page,
    '/credits?plan=business',
    await createAccount({ plan: 'personal_pro', balance: 0 }),
  );
  await expect(page.getByText(t('billing.packsDescription'))).toBeVisible();
  await saveScreenshot(page, 'credits-other-store');
});

test('loading and offline', async ({ page, t }) => {
  await page.route(OVERVIEW_URL, () => {});
  await openApp(page, '/credits', await createAccount());
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await saveScreenshot(page, 'credits-loading');

  await page.route(OVERVIEW_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'credits-offline');
});
