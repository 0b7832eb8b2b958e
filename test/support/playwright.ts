import { test as baseTest, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { Credentials } from '@/lib/api/generated';
import { locales, type Translate } from '@/lib/i18n/locale';

import { API_URL } from './addresses';
import { resetStandIns } from './dev-api';
import { serializeSession, SESSION_STORAGE_KEY } from './stored-session';
import { API_URL_STORAGE_KEY } from '../../dev/api-url';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ t: Translate }>({
  page: async ({ page }, provide) => {
    await resetStandIns();
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // React logs the errors that an error boundary catches.
    page.on('console', (message) => {
      if (/^\w*Error: /.test(message.text())) pageErrors.push(message.text());
    });
    await provide(page);
    baseTest.expect(pageErrors).toEqual([]);
  },
  t: ({ locale }, provide) => provide(locales[locale === 'de-DE' ? 'de' : 'en'].t),
});

/** Opens the preview on a new page; null credentials start signed out. */
export async function openApp(page: Page, path: string, credentials: Credentials | null) {
  await page.addInitScript(
    (items) => {
      for (const [key, value] of Object.entries(items)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      }
    },
    { [API_URL_STORAGE_KEY]: API_URL, [SESSION_STORAGE_KEY]: serializeSession(credentials) },
  );
  await page.goto(path);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillField(page: Page, label: string, text: string) {
  await getField(page, label).fill(text);
}

/** Sets a DateField to a YYYY-MM-DD date. */
export async function pickDate(page: Page, label: string, date: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.locator('input[type=date]').fill(date);
  await page.keyboard.press('Enter');
}

/** Returns the file that the browser's sharing stand-in downloads in response to action. */
export async function captureSharedFile(page: Page, action: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Sets a localStorage item before the app starts. */
export async function presetStorageItem(page: Page, key: string, value: string) {
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
}
