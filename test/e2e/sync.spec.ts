import type { Page } from '@playwright/test';

import type { Credentials } from '@/lib/api/generated';

import { createAccount } from '../support/dev-api';
import { expect, openApp, pressButton, test as baseTest } from '../support/playwright';
import { pullRecords, seedVehicle } from '../support/seed-records';
import {
  getSyncIndicator,
  getVehicleTile,
  openGarageOffline,
  updateMileage,
} from '../support/sync';

const test = baseTest.extend<{ secondPage: Page; credentials: Credentials }>({
  secondPage: async ({ browser }, provide) => {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },
  // page is offline, and holds an unsynced mileage of 85,000 km for this account's vehicle.
  credentials: [
    async ({ page, t }, provide) => {
      const credentials = await createAccount();
      await seedVehicle(credentials, { nickname: 'Daily', mileageKm: 84_200 });
      await openGarageOffline(page, credentials, 'Daily');
      await updateMileage(page, t, 'Daily', '85000');
      await provide(credentials);
    },
    { auto: true },
  ],
});

async function waitForServerMileage(credentials: Credentials, mileageKm: number) {
  await expect.poll(() => pullRecords(credentials, 'vehicle')).toMatchObject([{ mileageKm }]);
}

test('an offline edit reaches a second device', async ({ context, secondPage, credentials }) => {
  await context.setOffline(false);
  await waitForServerMileage(credentials, 85_000);

  await openApp(secondPage, '/', credentials);

  await expect(getVehicleTile(secondPage, 'Daily')).toContainText('85,000 km');
});

test('a conflict shows both versions', async ({ page, secondPage, credentials, t }) => {
  await openApp(secondPage, '/', credentials);
  await updateMileage(secondPage, t, 'Daily', '86000');
  await waitForServerMileage(credentials, 86_000);

  await page.context().setOffline(false);
  await getSyncIndicator(page, t, 'attention').click();

  await expect(page.getByText(/^8\d,000\skm$/).filter({ visible: true })).toHaveText([
    '85,000 km',
    '86,000 km',
  ]);
});

test('an unsynced edit survives a restart during a server outage', async ({
  page,
  credentials,
  t,
}) => {
  await page.route('**/sync', (route) => route.fulfill({ status: 500 }));
  await page.context().setOffline(false);
  await page.reload();
  await expect(getSyncIndicator(page, t, 'failed')).toBeVisible();

  await page.unroute('**/sync');

  await waitForServerMileage(credentials, 85_000);
});

test('sign-out warns about an unsynced edit', async ({ page }) => {
  await page.getByRole('tab', { name: 'Account' }).click();

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('1 change isn’t synced');
});
