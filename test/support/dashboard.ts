import type { Page } from '@playwright/test';

import type { Credentials } from '@/lib/api/generated';

import { API_URL } from './addresses';

const SESSION_STORAGE_KEY = 'dashboard-session';

export const DESKTOP_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false,
};

/** Opens the built dashboard as the API server serves it; null credentials start signed out. */
export async function openDashboard(page: Page, pageName: string, credentials: Credentials | null) {
  await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: SESSION_STORAGE_KEY, value: JSON.stringify({ state: { credentials }, version: 0 }) },
  );
  await page.goto(`${API_URL}/dashboard/#/${pageName}`);
}

export async function openDashboardPage(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}

export function getTableRows(page: Page) {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
}

export async function openTableRow(page: Page, text: string) {
  await getTableRows(page).filter({ hasText: text }).getByRole('button').first().click();
}
