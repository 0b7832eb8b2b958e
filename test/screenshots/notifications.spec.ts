import { PUSH_PERMISSION_STORAGE_KEY } from '../../dev/stand-ins/fake-push';
import { API_URL } from '../support/addresses';
import { createAccount } from '../support/dev-api';
import { NOTIFICATION_SETTINGS_PATH } from '../support/notifications';
import { expect, openApp, presetStorageItem, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';
import { seedVehicle } from '../support/seed-records';

for (const permission of ['granted', 'denied']) {
  test(`permission ${permission}`, async ({ page, t }) => {
    const credentials = await createAccount();
    await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
    await presetStorageItem(page, PUSH_PERMISSION_STORAGE_KEY, permission);
    await openApp(page, NOTIFICATION_SETTINGS_PATH, credentials);
    await expect(page.getByText(t('notifications.next.label'))).toBeVisible();
    await saveScreenshot(page, `notifications-${permission}`);
  });
}

test('empty garage, loading and offline', async ({ page, t }) => {
  await openApp(page, NOTIFICATION_SETTINGS_PATH, await createAccount());
  await expect(page.getByText(t('notifications.next.none'))).toBeVisible();
  await saveScreenshot(page, 'notifications-empty');

  await page.route(`${API_URL}/notification-settings`, () => {});
  await page.reload();
  await expect(page.getByRole('heading', { name: t('notifications.title') })).toBeVisible();
  await saveScreenshot(page, 'notifications-loading');

  await page.route(`${API_URL}/notification-settings`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'notifications-offline');
});
