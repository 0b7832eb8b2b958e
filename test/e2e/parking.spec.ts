import type { Page } from '@playwright/test';

import { createAccount } from '../support/dev-api';
import { buildSpotValues, SPOT_POSITION, USER_POSITION } from '../support/parking';
import { expect, fillField, openApp, pressButton, selectOption, test } from '../support/playwright';
import { pullRecords, seedRecords, seedVehicle } from '../support/seed-records';

test.use({ permissions: ['geolocation'], geolocation: SPOT_POSITION });

async function openSeededSpot(page: Page) {
  const credentials = await createAccount();
  await seedRecords(credentials, 'parkingSpot', [buildSpotValues('Level 2', 72)]);
  await page.context().setGeolocation(USER_POSITION);
  await openApp(page, '/parking', credentials);
  await pressButton(page, 'Find');
  return credentials;
}

/** Returns the bearing on the map from the user's marker to the tip of the pin. */
async function measurePinBearing(page: Page) {
  const pin = (await page.getByRole('img', { name: 'Parking spot' }).boundingBox())!;
  const user = (await page.getByRole('img', { name: 'Your location' }).boundingBox())!;
  const eastPixels = pin.x + pin.width / 2 - (user.x + user.width / 2);
  const northPixels = user.y + user.height / 2 - (pin.y + pin.height);
  return Math.round((Math.atan2(eastPixels, northPixels) * 180) / Math.PI);
}

test('acceptance check 9: Find shows the distance in metres and the pin at the saved point', async ({
  page,
  context,
}) => {
  const credentials = await createAccount();
  await openApp(page, '/parking', credentials);

  await pressButton(page, 'Save spot');
  await context.setGeolocation(USER_POSITION);
  await pressButton(page, 'Find');

  await expect(page.getByText('240 m')).toBeVisible();
  await expect.poll(() => measurePinBearing(page)).toBe(45);
  await expect.poll(() => pullRecords(credentials, 'parkingSpot')).toMatchObject([SPOT_POSITION]);
});

test('follows the user without a map while offline', async ({ page, context }) => {
  await openSeededSpot(page);

  await context.setOffline(true);
  await context.setGeolocation({ ...SPOT_POSITION, latitude: 48.1398 });

  await expect(page.getByText('south of you')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Parking spot' })).toBeHidden();
  await expect(page.getByText('100 m')).toBeVisible();
});

test('turns the dial with the compass', async ({ page }) => {
  await openSeededSpot(page);
  await expect(page.getByText('240 m')).toBeVisible();

  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 270 })),
  );

  await expect(page.getByRole('img', { name: 'Compass' })).toHaveAttribute(
    'style',
    /rotate\(-90deg\)/,
  );
});

test('keeps a spot for each vehicle', async ({ page, context }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials, { nickname: 'Daily' });
  await seedVehicle(credentials, { nickname: 'Family' });
  await openApp(page, '/parking', credentials);

  await selectOption(page, 'Daily');
  await pressButton(page, 'Save spot');
  await context.setGeolocation(USER_POSITION);
  await selectOption(page, 'Family');
  await pressButton(page, 'Save spot');
  await page.getByText('Daily · parked just now').click();

  await expect(page.getByText('240 m')).toBeVisible();
});

test('deletes a found spot from the server', async ({ page }) => {
  const credentials = await openSeededSpot(page);

  await pressButton(page, 'Found it');

  await expect(page.getByRole('button', { name: 'Save spot' })).toBeVisible();
  await expect.poll(() => pullRecords(credentials, 'parkingSpot')).toEqual([]);
});

test('restores a replaced spot on Undo', async ({ page }) => {
  await openSeededSpot(page);
  await pressButton(page, 'Save new spot');
  await expect(page.getByText('You’re at your spot')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('240 m')).toBeVisible();
});

test('saves only a note when location is denied', async ({ page, context }) => {
  const credentials = await createAccount();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, '/parking', credentials);

  await pressButton(page, 'Save spot');
  await fillField(page, 'Note', 'Level 2');
  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecords(credentials, 'parkingSpot'))
    .toMatchObject([{ latitude: null, longitude: null, note: 'Level 2' }]);
});
