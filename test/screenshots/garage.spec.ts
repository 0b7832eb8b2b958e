import type { Page } from '@playwright/test';

import { getToday } from '@/lib/dates/calendar-date';

import { createAccount } from '../support/dev-api';
import { buildDiaryEntry, buildMaintenanceItem } from '../support/diary-records';
import { choosePhotos, denyCamera } from '../support/photos';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';
import { seedRecords, seedVehicle } from '../support/seed-records';

const LONG_VALUES = {
  nickname: 'Omas Sonntagsausflugswagen',
  make: 'Mercedes-Benz',
  model: 'GLC 220 d 4MATIC Coupé',
  plate: 'GAP WM 888E',
  vin: 'WDC2539051F123456',
  mileageKm: 1_234_567,
  fuelType: 'plug_in_hybrid',
  powerKw: 143,
  bodyType: 'suv',
  paintColor: 'black',
  inspectionDue: '2020-09-30',
} as const;

async function openSampleVehicle(page: Page) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
  await seedRecords(credentials, 'customField', [
    { vehicleId, label: 'Tyre size', type: 'text', value: '205/55 R16' },
  ]);
  await openApp(page, `/vehicles/${vehicleId}`, credentials);
  await expect(page.getByText('205/55 R16')).toBeVisible();
  return { credentials, vehicleId };
}

test('garage', async ({ page, t }) => {
  const credentials = await createAccount({ plan: 'personal_pro' });
  for (const values of [...SAMPLE_VEHICLES, LONG_VALUES, { isSold: true }]) {
    await seedVehicle(credentials, values);
  }
  await openApp(page, '/', credentials);
  await expect(page.getByText('M RS 417')).toBeVisible();
  await saveScreenshot(page, 'garage');

  await pressButton(page, /Mercedes-Benz/);
  await saveScreenshot(page, 'vehicle-long-names');
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(t('garage.sold')));
  await saveScreenshot(page, 'vehicle-sold');
});

test('garage with one vehicle, then two', async ({ page }) => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
  const entry = buildDiaryEntry(vehicleId, { date: getToday(), amountCents: 276_040 });
  const item = buildMaintenanceItem(vehicleId, { dueKm: 90_000 });
  await seedRecords(credentials, 'diaryEntry', [entry]);
  await seedRecords(credentials, 'maintenanceItem', [item]);
  await openApp(page, '/', credentials);
  await expect(page.getByText('M RS 417')).toBeVisible();
  await saveScreenshot(page, 'garage-single');

  await seedVehicle(credentials, { ...SAMPLE_VEHICLES[1], inspectionDue: null });
  await page.reload();
  await expect(page.getByText('M KL 2081')).toBeVisible();
  await saveScreenshot(page, 'garage-pair');
});

test('garage before the first sync', async ({ page, context, t }) => {
  await page.route('**/sync', () => {});
  await openApp(page, '/vehicles/not-synced-yet', await createAccount());
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await saveScreenshot(page, 'vehicle-loading');
  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'garage-loading');

  await context.setOffline(true);
  await expect(page.getByText(t('garage.notLoaded'))).toBeVisible();
  await saveScreenshot(page, 'garage-offline');
});

test('vehicle limit', async ({ page, t }) => {
  const credentials = await createAccount();
  for (const values of SAMPLE_VEHICLES.slice(0, 3)) await seedVehicle(credentials, values);
  const soldId = await seedVehicle(credentials, { isSold: true });
  await openApp(page, '/vehicles/add', credentials);
  await expect(page.getByText(t('garage.limit.title'))).toBeVisible();
  await saveScreenshot(page, 'garage-limit');

  await page.goto(`/vehicles/${soldId}`);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('profile.sold.undo'));
  await saveScreenshot(page, 'vehicle-limit');
});

test('adding a vehicle', async ({ page, context, t }) => {
  await openApp(page, '/', await createAccount());
  await expect(page.getByText(t('garage.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'garage-empty');
  await pressButton(page, t('garage.addVehicle'));
  await saveScreenshot(page, 'add-vehicle');

  await pressButton(page, new RegExp(t('garage.methods.typeCode')));
  await fillField(page, 'HSN', '12A');
  await fillField(page, 'TSN', 'ade');
  await saveScreenshot(page, 'type-code-invalid');
  await fillField(page, 'HSN', '0603');
  await page.getByRole('radio', { name: 'VW Golf Plus' }).click();
  await page.getByRole('radio', { name: t('vehicles.paintColors.red') }).click();
  await saveScreenshot(page, 'type-code-choice');
  await fillField(page, 'TSN', 'ced');
  await expect(page.getByText('VW T-Roc')).toBeVisible();
  await saveScreenshot(page, 'type-code-found');
  await context.setOffline(true);
  await fillField(page, 'TSN', 'xyz');
  await expect(page.getByText(t('typeCodes.unreachable'))).toBeVisible();
  await saveScreenshot(page, 'type-code-offline');
});

test('vehicle profile', async ({ page, t }) => {
  await openSampleVehicle(page);
  await saveScreenshot(page, 'vehicle');

  await pressButton(page, /^84.200/);
  await fillField(page, t('vehicles.fields.mileageKm'), '845000');
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'vehicle-mileage');
  await pressButton(page, t('common.close'));

  await page.getByRole('button', { name: t('profile.inspection.title') }).click();
  await saveScreenshot(page, 'vehicle-inspection');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.moreActions'));
  await saveScreenshot(page, 'vehicle-menu');
  await pressButton(page, t('profile.sold.action'));
  await saveScreenshot(page, 'vehicle-sell');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('profile.delete.action'));
  await saveScreenshot(page, 'vehicle-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, /Tyre size/);
  await saveScreenshot(page, 'vehicle-custom-field');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('common.edit'));
  await fillField(page, t('vehicleNames.year'), '17');
  await fillField(page, t('vehicles.fields.vin'), 'WVWZZZAUZHW12345O');
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'vehicle-edit-errors');
});

test('photos', async ({ page, context, t }) => {
  const { credentials, vehicleId } = await openSampleVehicle(page);
  await page.getByRole('tab', { name: t('profile.tabs.photos') }).click();
  await saveScreenshot(page, 'photos-empty');
  await denyCamera(page);
  await pressButton(page, t('photoInput.sources.camera'));
  await saveScreenshot(page, 'photos-denied');

  await seedRecords(credentials, 'photo', [{ vehicleId, kind: 'reg_doc', isUploaded: false }]);
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await expect(page.getByText(t('photos.onOtherDevice'))).toBeVisible();
  await expect(page.getByText(t('photos.notUploaded'))).toBeHidden();
  await context.setOffline(true);
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await page.getByText(t('photos.notUploaded')).click();
  await saveScreenshot(page, 'photo-viewer');
  await pressButton(page, t('photos.delete.action'));
  await saveScreenshot(page, 'photo-viewer-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('photos.useAsCover'));
  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'photos');
  await page.getByText(t('photos.kinds.reg_doc')).click();
  await saveScreenshot(page, 'photo-viewer-missing');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'garage-cover');
});
