import type { Page } from '@playwright/test';

import { createAccount, generateEmail, getLatestCode, getSessionStatus } from '../support/dev-api';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pressButton,
  test,
} from '../support/playwright';
import { seedVehicle } from '../support/seed-records';

async function changeEmail(page: Page, newEmail: string) {
  await pressButton(page, /^Change e-mail/);
  await fillField(page, 'New e-mail address', newEmail);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await fillField(page, '6-digit code', await getLatestCode(newEmail));
}

async function confirmDeletion(page: Page) {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');
}

test('the privacy notice opens before sign-in', async ({ page }) => {
  await openApp(page, '/', null);

  await page.getByRole('link', { name: 'Privacy' }).click();
  await pressButton(page, /^NHTSA/);

  await expect(page.getByText(/It sends no VIN, no plate and nothing about you/)).toBeVisible();
  await expect(page.getByText('Muster Mobil GmbH (sample)')).toBeVisible();
});

test('the chosen language survives a restart', async ({ page }) => {
  await openApp(page, '/account', await createAccount());
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Language/);

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('an e-mail change shows the new address in Settings', async ({ page }) => {
  const newEmail = generateEmail();
  await openApp(page, '/settings', await createAccount());

  await changeEmail(page, newEmail);

  await expect(page.getByRole('button', { name: /^Change e-mail/ })).toContainText(newEmail);
});

test('the address of another account is refused', async ({ page }) => {
  const { account: otherAccount } = await createAccount();
  await openApp(page, '/settings', await createAccount());

  await changeEmail(page, otherAccount.email);

  await expect(page.getByRole('alert')).toContainText('Another Radstand account uses this address');
});

test('the export shares a ZIP file', async ({ page }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials);
  await openApp(page, '/settings', credentials);
  await pressButton(page, 'Export all data');

  const file = await captureSharedFile(page, () => pressButton(page, 'Export ZIP file'));

  expect(file.name).toMatch(/^radstand-export-\d{4}-\d\d-\d\d\.zip$/);
  expect(file.content.toString('latin1')).toMatch(/^PK.*data\/vehicles\.json/s);
});

test('deletion leaves nothing of the account', async ({ page }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials);
  await openApp(page, '/settings/delete-account', credentials);
  await expect(page.getByText('1 vehicle', { exact: true })).toBeVisible();
  // The preview writes its database to localStorage on unload.
  await page.reload();

  await confirmDeletion(page);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('Sign in or sign up')).toBeVisible();
  expect(await getSessionStatus(credentials)).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    credentials.account.id,
  );
});

test('a deletion without a connection shows the error and keeps the data', async ({
  page,
  context,
}) => {
  const credentials = await createAccount();
  await seedVehicle(credentials);
  await openApp(page, '/settings/delete-account', credentials);
  await expect(page.getByText('1 vehicle', { exact: true })).toBeVisible();
  await context.setOffline(true);

  await confirmDeletion(page);

  await expect(page.getByRole('alert')).toContainText('Radstand can’t be reached');
  await expect(page.getByText('1 vehicle', { exact: true })).toBeVisible();
});
