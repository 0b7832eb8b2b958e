import { PUSH_TAP_STORAGE_KEY } from '../../dev/stand-ins/fake-push';
import { API_URL } from '../support/addresses';
import { createAccount } from '../support/dev-api';
import { NOTIFICATION_SETTINGS_PATH } from '../support/notifications';
import { expect, openApp, presetStorageItem, pressButton, test } from '../support/playwright';
import { seedVehicle } from '../support/seed-records';

test('a device registers once a vehicle has arrived by sync', async ({ page }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials);
  const registration = page.waitForResponse(`${API_URL}/devices`);

  await openApp(page, '/', credentials);

  expect((await registration).status()).toBe(204);
});

test('a tap that starts the app opens the vehicle above the garage', async ({ page }) => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, { nickname: 'Daily' });
  await presetStorageItem(page, PUSH_TAP_STORAGE_KEY, JSON.stringify({ vehicleId }));

  await openApp(page, '/', credentials);
  await expect(page.getByRole('heading', { name: 'Daily' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('a kind stays switched off after a restart', async ({ page }) => {
  await openApp(page, NOTIFICATION_SETTINGS_PATH, await createAccount());
  const update = page.waitForResponse(`${API_URL}/notification-settings/insurance`);

  await page.getByRole('switch', { name: 'Insurance' }).click();
  await update;
  await page.reload();

  await expect(page.getByRole('switch', { name: 'Insurance' })).not.toBeChecked();
});

test('a switch returns to its value when the change cannot be saved', async ({ page, t }) => {
  await page.route(`${API_URL}/notification-settings/recall`, (route) => route.abort());
  await openApp(page, NOTIFICATION_SETTINGS_PATH, await createAccount());

  await page.getByRole('switch', { name: 'New recalls' }).click();

  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await expect(page.getByRole('switch', { name: 'New recalls' })).toBeChecked();
});
