import type { Page } from '@playwright/test';

import {
  createAccount,
  generateEmail,
  getLatestCode,
  getMails,
  getSessionStatus,
} from '../support/dev-api';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';

async function requestCode(page: Page, email: string) {
  await openApp(page, '/', null);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
}

async function signUp(page: Page) {
  const email = generateEmail();
  await requestCode(page, email);
  await fillField(page, '6-digit code', await getLatestCode(email));
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
}

async function signOut(page: Page) {
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign in or sign up')).toBeVisible();
}

test('a new account has a balance of 10 and one signup row', async ({ page }) => {
  await signUp(page);

  await pressButton(page, '10 credits');

  await expect(page.getByLabel('Your balance: 10 credits')).toBeVisible();
  await expect(page.getByText('Signup', { exact: true })).toBeVisible();
  await expect(page.getByText('+10', { exact: true })).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await signUp(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('a wrong code shows an inline error', async ({ page }) => {
  const email = generateEmail();
  await requestCode(page, email);
  const wrongCode = (await getLatestCode(email)) === '000000' ? '111111' : '000000';

  await fillField(page, '6-digit code', wrongCode);

  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');
});

test('a new code can be requested after 30 seconds', async ({ page }) => {
  const email = generateEmail();
  await page.clock.install();
  await requestCode(page, email);

  await page.clock.fastForward(31_000);
  await pressButton(page, 'Send a new code');

  await expect.poll(() => getMails(email)).toHaveLength(2);
});

test('an unreachable server offers "Try again"', async ({ page, context }) => {
  await openApp(page, '/', null);
  await fillField(page, 'E-mail', generateEmail());
  await context.setOffline(true);

  await pressButton(page, 'Send code');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('sign-out revokes the token', async ({ page }) => {
  const credentials = await createAccount();
  await openApp(page, '/account', credentials);

  await signOut(page);

  await expect.poll(() => getSessionStatus(credentials)).toBe(401);
});

test('an offline sign-out revokes the token after reconnecting', async ({ page, context }) => {
  const credentials = await createAccount();
  await openApp(page, '/account', credentials);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await context.setOffline(true);
  await signOut(page);

  await context.setOffline(false);

  await expect.poll(() => getSessionStatus(credentials)).toBe(401);
});
