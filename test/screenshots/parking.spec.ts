import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/i18n/locale';

import { createAccount } from '../support/dev-api';
import { buildSpotValues, SPOT_POSITION, USER_POSITION } from '../support/parking';
import { expect, fillField, openApp, pressButton, selectOption, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';
import { seedRecords, seedVehicle } from '../support/seed-records';

test.use({ permissions: ['geolocation'], geolocation: { ...USER_POSITION, accuracy: 12 } });

async function openParking(page: Page) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
  await seedVehicle(credentials, SAMPLE_VEHICLES[1]);
  await seedRecords(credentials, 'parkingSpot', [
    { ...buildSpotValues('Level 2, row F', 72), vehicleId },
  ]);
  await openApp(page, '/parking', credentials);
  await expect(page.getByText('Level 2, row F')).toBeVisible();
}

async function waitForFindScreen(page: Page, t: Translate) {
  await expect(page.getByRole('button', { name: t('parking.found') })).toBeEnabled();
}

test('find', async ({ page, context, t }) => {
  await openParking(page);
  await saveScreenshot(page, 'parking');
  await pressButton(page, t('parking.find'));
  await waitForFindScreen(page, t);
  await saveScreenshot(page, 'parking-find');

  await context.setGeolocation({ ...USER_POSITION, accuracy: 85 });
  await saveScreenshot(page, 'parking-weak');
  await context.setGeolocation({ ...SPOT_POSITION, latitude: 48.13885, accuracy: 8 });
  await saveScreenshot(page, 'parking-arrived');

  await context.setGeolocation(USER_POSITION);
  await context.setOffline(true);
  await saveScreenshot(page, 'parking-find-offline');
  await pressButton(page, t('parking.found'));
  await saveScreenshot(page, 'parking-offline');
});

test('save', async ({ page, t }) => {
  await openParking(page);
  await selectOption(page, 'Family');
  await saveScreenshot(page, 'parking-save');
  await pressButton(page, t('parking.saveWithNote'));
  await saveScreenshot(page, 'parking-note');
});

test('no signal', async ({ page, context, t }) => {
  await context.setGeolocation(null);
  await openParking(page);
  await selectOption(page, 'Family');
  await saveScreenshot(page, 'parking-searching');
  await page.getByText('Level 2, row F').click();
  await waitForFindScreen(page, t);
  await expect(page.getByText(t('parking.unknownDistance'))).toBeVisible();
  await saveScreenshot(page, 'parking-no-signal');
});

test('stale fix', async ({ page, context, t }) => {
  await page.clock.install();
  await openParking(page);
  await pressButton(page, t('parking.find'));
  await waitForFindScreen(page, t);
  await expect(page.getByText('240 m')).toBeVisible();
  await context.setGeolocation(null);
  await expect(async () => {
    await page.clock.fastForward('00:40');
    expect(await page.getByText(t('parking.location.stale.title')).count()).toBeGreaterThan(0);
  }).toPass();
  await saveScreenshot(page, 'parking-stale');
  await pressButton(page, t('parking.saveNew'));
  await saveScreenshot(page, 'parking-stale-save');
});

test('location denied', async ({ page, context, t }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, '/parking', await createAccount());
  await expect(page.getByText(t('parking.location.denied.title'))).toBeVisible();
  await saveScreenshot(page, 'parking-denied');

  await pressButton(page, t('parking.save'));
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'parking-note-required');
  await fillField(
    page,
    t('parking.note.label'),
    'Airport P3, level 4, row F, space 214, behind the blue lift',
  );
  await pressButton(page, t('common.save'));
  await pressButton(page, t('parking.find'));
  await waitForFindScreen(page, t);
  await saveScreenshot(page, 'parking-note-only');
});

test('location disabled', async ({ page, t }) => {
  // The browser's location stand-in reports an insecure context as "disabled".
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await openParking(page);
  await expect(page.getByText(t('parking.location.disabled.title'))).toBeVisible();
  await saveScreenshot(page, 'parking-disabled');
});
