import { devices, type Page } from '@playwright/test';

import type { PaymentOutcome } from '../../dev/stand-ins/fake-billing';
import { createAccount, generateEmail } from '../support/dev-api';
import { expect, openApp, pressButton, test } from '../support/playwright';

const RECEIPT_URL = '**/billing/receipt';

async function buyPack(page: Page, outcome: PaymentOutcome) {
  await pressButton(page, 'Buy 15 credits for €6.99');
  await pressButton(page, outcome);
}

async function buyPlan(page: Page, price: string, buttonName: string) {
  await page.getByRole('radio', { name: price }).click();
  await pressButton(page, buttonName);
  await pressButton(page, 'Succeed');
  await pressButton(page, 'OK');
}

async function expectBalance(page: Page, expectedBalance: number) {
  await expect(page.getByLabel(`Your balance: ${expectedBalance} credits`)).toBeVisible();
}

test.describe('purchases', () => {
  test.beforeEach(async ({ page }) => openApp(page, '/credits', await createAccount()));

  for (const deviceName of ['iPhone 15', 'Pixel 7'] as const) {
    test.describe(deviceName, () => {
      test.use({ userAgent: devices[deviceName].userAgent });

      test('a pack raises the balance', async ({ page }) => {
        await buyPack(page, 'Succeed');

        await expect(page.getByRole('dialog')).toContainText('15 credits added');
        await expectBalance(page, 25);
      });

      test('a downgrade waits for the renewal', async ({ page }) => {
        await buyPlan(page, '€14.99', 'Subscribe to Business');

        await buyPlan(page, '€3.99', 'Switch to Personal Pro');

        await expect(page.getByText(/^Changes to Personal Pro on/).last()).toBeVisible();
        await expectBalance(page, 30);
      });
    });
  }

  test('an upgrade changes the plan on the Account tab', async ({ page }) => {
    await buyPlan(page, '€3.99', 'Subscribe to Personal Pro');

    await buyPlan(page, '€29.99', 'Upgrade to Business Pro');
    await page.goto('/account');

    await expect(page.getByLabel('Your plan: Business Pro')).toBeVisible();
  });

  test('a cancelled purchase changes nothing', async ({ page }) => {
    await buyPack(page, 'Cancel');

    await expect(page.getByRole('button', { name: 'Buy 15 credits' })).toBeEnabled();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectBalance(page, 10);
  });

  test('a failed purchase shows an error and adds no credits', async ({ page }) => {
    await buyPack(page, 'Fail');

    await expect(page.getByText('Purchase not completed')).toBeVisible();
    await expectBalance(page, 10);
  });

  test('an interrupted purchase is credited on the next start', async ({ page }) => {
    await page.route(RECEIPT_URL, (route) => route.abort());
    await buyPack(page, 'Succeed');
    await expect(page.getByText('Your purchase is safe')).toBeVisible();
    await page.unroute(RECEIPT_URL);

    await page.reload();

    await expectBalance(page, 25);
  });

  test('restore activates a subscription that the server does not know', async ({ page }) => {
    await page.route(RECEIPT_URL, (route) => route.abort());
    await buyPlan(page, '€14.99', 'Subscribe to Business');
    await page.unroute(RECEIPT_URL);

    await pressButton(page, 'Restore purchases');

    await expect(page.getByText('Business is your current plan.')).toBeVisible();
    await expectBalance(page, 30);
  });
});

test('"Show more" loads older ledger entries', async ({ page }) => {
  const email = generateEmail();
  for (let balance = 9; balance >= 0; balance--) await createAccount({ email, balance });
  await openApp(page, '/credits', await createAccount({ email }));

  await pressButton(page, 'Show more');

  await expect(page.getByText('Signup', { exact: true })).toBeVisible();
});

test('the balance is shown although its own request failed', async ({ page }) => {
  await page.route(/\/credits\?limit=1$/, (route) => route.abort());

  await openApp(page, '/credits', await createAccount());

  await expectBalance(page, 10);
});
