import type { Page } from '@playwright/test';

import { createAccount } from '../support/dev-api';
import { choosePhotos } from '../support/photos';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';
import { pullRecords, seedVehicle } from '../support/seed-records';

async function openAddMethod(page: Page, methodName: RegExp) {
  const credentials = await createAccount();
  await openApp(page, '/', credentials);
  await pressButton(page, 'Add vehicle');
  await pressButton(page, methodName);
  return credentials;
}

async function enterTypeCode(page: Page, hsn: string, tsn: string) {
  await fillField(page, 'HSN', hsn);
  await fillField(page, 'TSN', tsn);
}

async function saveRequiredFields(page: Page) {
  await fillField(page, 'Make', 'Opel');
  await fillField(page, 'Model', 'Astra');
  await fillField(page, 'Year', '2015');
  await pressButton(page, 'Save');
}

async function openSeededVehicle(page: Page, tab = 'profile') {
  const credentials = await createAccount();
  await openApp(page, `/vehicles/${await seedVehicle(credentials)}?tab=${tab}`, credentials);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  return credentials;
}

function countLocalPhotoFiles(page: Page, accountId: string) {
  return page.evaluate(
    async (cacheName) => (await (await caches.open(cacheName)).keys()).length,
    `photos-${accountId}`,
  );
}

test('HSN "12A" shows a field error and disables Save', async ({ page }) => {
  await openAddMethod(page, /Enter HSN\/TSN/);

  await enterTypeCode(page, '12A', 'ABC');

  await expect(page.getByRole('alert')).toHaveText('The HSN has 4 digits.');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a lower-case pair adds a Mini from the manufacturer BMW', async ({ page }) => {
  const credentials = await openAddMethod(page, /Enter HSN\/TSN/);
  await enterTypeCode(page, '0005', 'cmg');
  await expect(page.getByText('Mini Cooper')).toBeVisible();

  await fillField(page, 'Year', '2019');
  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecords(credentials, 'vehicle'))
    .toMatchObject([{ make: 'Mini', model: 'Cooper', hsn: '0005', tsn: 'CMG' }]);
});

test('offline, the form continues with the codes kept', async ({ page, context }) => {
  await openAddMethod(page, /Enter HSN\/TSN/);
  await context.setOffline(true);
  await enterTypeCode(page, '0035', 'ABC');

  await saveRequiredFields(page);

  await expect(page.getByText('0035 / ABC')).toBeVisible();
});

test('make, model and year are enough for a tile in the garage', async ({ page }) => {
  await openAddMethod(page, /Enter manually/);

  await saveRequiredFields(page);
  await expect(page.getByRole('heading', { name: 'Opel Astra' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Opel Astra' })).toBeVisible();
});

test('an inspection month is stored as its last day', async ({ page }) => {
  const credentials = await openSeededVehicle(page);
  await pressButton(page, 'Edit');

  await pressButton(page, /^Inspection due:/);
  await page.getByRole('radio', { name: 'Apr' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Inspection (HU) April' })).toBeVisible();
  await expect
    .poll(() => pullRecords(credentials, 'vehicle'))
    .toMatchObject([{ inspectionDue: expect.stringMatching(/-04-30$/) }]);
});

test('a custom field appears in the profile', async ({ page }) => {
  await openSeededVehicle(page);
  await pressButton(page, 'Add field');

  await fillField(page, 'Name', 'Tyre pressure');
  await page.getByRole('radio', { name: 'Number' }).click();
  await fillField(page, 'Value', '2,4');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Tyre pressure 2.4' })).toBeVisible();
});

test('a cover photo taken offline reaches a second device', async ({ page, context, browser }) => {
  const { account } = await openSeededVehicle(page, 'photos');
  await context.setOffline(true);
  await choosePhotos(page, 'Camera');
  await page.getByText('Not backed up').click();
  await pressButton(page, 'Use as cover');

  await context.setOffline(false);
  const credentials = await createAccount({ email: account.email });
  await expect.poll(() => pullRecords(credentials, 'photo')).toMatchObject([{ isUploaded: true }]);
  const secondPage = await browser.newPage();
  await openApp(secondPage, '/', credentials);

  await expect(secondPage.getByRole('img', { name: 'Cover' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await secondPage.close();
});

test('deleting a photo removes its record from the server', async ({ page }) => {
  const credentials = await openSeededVehicle(page, 'photos');
  await choosePhotos(page, 'Gallery');
  await expect.poll(() => pullRecords(credentials, 'photo')).toHaveLength(1);

  await pressButton(page, /^Photo from/);
  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');

  await expect.poll(() => pullRecords(credentials, 'photo')).toEqual([]);
});

test('deleting a vehicle removes its photo files from the device', async ({ page }) => {
  const { account } = await openSeededVehicle(page, 'photos');
  await choosePhotos(page, 'Gallery');
  await expect.poll(() => countLocalPhotoFiles(page, account.id)).toBe(1);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete vehicle');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Add your first vehicle')).toBeVisible();
  await expect.poll(() => countLocalPhotoFiles(page, account.id)).toBe(0);
});
