import type { Page } from '@playwright/test';

export const NOTIFICATION_SETTINGS_PATH = '/settings/notifications';

/** Sets an item of the push stand-in before the app starts. */
export async function presetStorageItem(page: Page, key: string, value: string) {
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
}
