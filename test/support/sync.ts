import type { Page } from '@playwright/test';

import type { Credentials } from '@/lib/api/generated';
import type { Translate } from '@/lib/i18n/locale';
import type { SyncStatus } from '@/lib/sync/use-sync-status';

import { expect, fillField, openApp, pressButton } from './playwright';

export function getVehicleTile(page: Page, name: string) {
  return page.getByRole('button', { name });
}

/** Returns once the first sync has delivered the vehicle. */
export async function openGarageOffline(page: Page, credentials: Credentials, vehicleName: string) {
  await openApp(page, '/', credentials);
  await expect(getVehicleTile(page, vehicleName)).toBeVisible();
  await page.context().setOffline(true);
}

/** Starts and ends in the garage. */
export async function updateMileage(page: Page, t: Translate, vehicleName: string, text: string) {
  await getVehicleTile(page, vehicleName).click();
  await pressButton(page, /^[\d.,]+ ?km$/);
  await fillField(page, t('vehicles.fields.mileageKm'), text);
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.back'));
}

export function getSyncIndicator(page: Page, t: Translate, status: SyncStatus) {
  return page.getByRole('button', { name: `${t('sync.title')}: ${t(`sync.status.${status}`)}` });
}
