import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/i18n/locale';
import type { SyncStatus } from '@/lib/sync/use-sync-status';

import { API_URL } from '../support/addresses';
import { createAccount } from '../support/dev-api';
import { buildDiaryEntry, buildMaintenanceItem } from '../support/diary-records';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';
import { pushChange, seedRecords, seedVehicle } from '../support/seed-records';
import { getSyncIndicator, openGarageOffline, updateMileage } from '../support/sync';

const [DAILY, FAMILY, SUNDAY] = SAMPLE_VEHICLES;

async function saveStatusScreenshot(page: Page, t: Translate, status: SyncStatus) {
  await expect(page.getByRole('heading', { name: t(`sync.status.${status}`) })).toBeVisible();
  await saveScreenshot(page, `sync-${status}`);
}

test('first sync, failure and success', async ({ page, t }) => {
  const credentials = await createAccount();
  for (const values of [DAILY, FAMILY]) {
    const vehicleId = await seedVehicle(credentials, values);
    await seedRecords(credentials, 'diaryEntry', Array(24).fill(buildDiaryEntry(vehicleId, {})));
    await seedRecords(credentials, 'maintenanceItem', [
      buildMaintenanceItem(vehicleId, { dueKm: 90_000 }),
    ]);
  }
  await page.route(`${API_URL}/sync`, () => {});
  await openApp(page, '/sync', credentials);
  await saveStatusScreenshot(page, t, 'syncing');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await saveStatusScreenshot(page, t, 'synced');

  await page.route(`${API_URL}/sync`, (route) => route.fulfill({ status: 500 }));
  await pressButton(page, t('sync.syncNow'));
  await saveStatusScreenshot(page, t, 'failed');
});

test('queued changes, a conflict and a rejection', async ({ page, context, t }) => {
  const credentials = await createAccount();
  const dailyId = await seedVehicle(credentials, DAILY);
  const familyId = await seedVehicle(credentials, FAMILY);
  await openGarageOffline(page, credentials, 'Daily');
  await updateMileage(page, t, 'Daily', '85000');
  await updateMileage(page, t, 'Family', '62000');
  await page.getByRole('tab', { name: t('common.tabs.account') }).click();
  await pressButton(page, t('account.signOut'));
  await saveScreenshot(page, 'sync-sign-out');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('sync.title') }).click();
  await saveStatusScreenshot(page, t, 'offline');

  const values = { ...DAILY, mileageKm: 84_950, paintColor: 'red', vin: 'WVWZZZAUZHW123456' };
  await pushChange(credentials, { type: 'vehicle', id: dailyId, baseVersion: 1, values });
  await pushChange(credentials, { type: 'vehicle', id: familyId, values: null });
  await context.setOffline(false);
  await saveStatusScreenshot(page, t, 'attention');

  await page.getByRole('button', { name: 'Family' }).click();
  await saveScreenshot(page, 'sync-change');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('sync.rejection.discard'));
  await saveScreenshot(page, 'sync-discard');
});

test('a vehicle over the free limit', async ({ page, t }) => {
  const credentials = await createAccount();
  for (const values of [DAILY, FAMILY, SUNDAY]) await seedVehicle(credentials, values);
  await openApp(page, '/vehicles/new', credentials);
  await fillField(page, t('vehicleNames.make'), 'Fiat');
  await fillField(page, t('vehicleNames.model'), 'Panda');
  await fillField(page, t('vehicleNames.year'), '2015');
  await saveScreenshot(page, 'sync-limit-form');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('sync.rejection.title'), { exact: true }).last()).toBeVisible();
  await saveScreenshot(page, 'sync-limit-vehicle');

  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'sync-indicator');
  await getSyncIndicator(page, t, 'attention').click();
  await saveScreenshot(page, 'sync-limit');
});
