import type { Page } from '@playwright/test';

import { addFleetVehicle } from '@/lib/api/generated';

import { buildRequestOptions, createAccount, generateEmail, getMails } from '../support/dev-api';
import { buildTrip, createFleetOwner, seedFleet } from '../support/fleet';
import { choosePhotos } from '../support/photos';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  test,
} from '../support/playwright';
import { pullRecords, seedRecords, seedVehicle } from '../support/seed-records';

async function logPrivateTrip(page: Page) {
  await pressButton(page, 'Log trip');
  await fillField(page, 'End', '1040');
  await page.getByRole('radio', { name: 'Private' }).click();
  await pressButton(page, 'Save');
}

test('acceptance check 11: a driver has no invite or CSV export button', async ({ page }) => {
  const { driver } = await seedFleet();
  await openApp(page, '/account', driver);

  await pressButton(page, /^Fleet/);

  await expect(page.getByRole('button', { name: 'Log trip' })).toBeVisible();
  await expect(page.getByRole('button', { name: /invite|csv|export/i })).toHaveCount(0);
});

test('the search keeps the focus when one vehicle is left', async ({ page }) => {
  const owner = await createFleetOwner();
  for (const model of ['Crafter', ...Array<string>(8).fill('Golf')]) {
    await addFleetVehicle({
      ...buildRequestOptions(owner),
      body: { make: 'VW', model, year: 2021 },
    });
  }
  await openApp(page, '/', owner);

  await fillField(page, 'Search', 'Cra');

  await expect(page.getByRole('button', { name: /VW Golf/ })).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Search' })).toBeFocused();
});

test('the first vehicle of a new fleet belongs to the organization', async ({ page }) => {
  const owner = await createAccount({ plan: 'business' });
  await openApp(page, '/fleet', owner);

  await fillField(page, 'Company name', 'Brandl GmbH');
  await pressButton(page, 'Create fleet');
  await pressButton(page, /^Vehicles/);
  await pressButton(page, 'Add vehicle');
  await pressButton(page, /manual/i);
  await fillField(page, 'Make', 'VW');
  await fillField(page, 'Model', 'Caddy');
  await fillField(page, 'Year', '2021');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Log trip' })).toBeVisible();
  expect(await pullRecords(owner, 'vehicle')).toMatchObject([{ ownerId: null }]);
});

test('an admin moves a personal vehicle into the fleet after a confirmation', async ({ page }) => {
  const owner = await createFleetOwner();
  await openApp(page, `/vehicles/${await seedVehicle(owner)}`, owner);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Move to fleet');
  await pressButton(page, 'Move vehicle');

  await expect(page.getByText('Nobody assigned')).toBeVisible();
});

test('accepting an invitation in the Garage shows the assigned vehicle', async ({
  page,
  browser,
}) => {
  const { admin } = await seedFleet();
  const email = generateEmail();
  await openApp(page, '/fleet/members', admin);
  await pressButton(page, 'Invite driver');
  await fillField(page, 'E-mail', email);
  await pressButton(page, /^Vehicles/);
  await page.getByRole('checkbox', { name: /Service 1/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Send invitation');
  await expect.poll(() => getMails(email)).toHaveLength(1);
  const driverPage = await browser.newPage();
  await openApp(driverPage, '/', await createAccount({ email }));

  await pressButton(driverPage, 'Join fleet');

  await expect(driverPage.getByText('Service 1')).toBeVisible();
  await driverPage.close();
});

test('a trip logged offline syncs on reconnect', async ({ page, context }) => {
  const { admin, driver } = await seedFleet();
  await openApp(page, '/', driver);
  await page.getByText('Service 1').waitFor();
  await context.setOffline(true);

  await logPrivateTrip(page);
  await expect(page.getByText('1,040 km')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => pullRecords(admin, 'trip'))
    .toMatchObject([{ startKm: 1000, endKm: 1040, driverId: driver.account.id }]);
});

test('a trip logged while the plan has lapsed syncs after its renewal', async ({ page }) => {
  const { admin, driver, setPlan } = await seedFleet();
  await setPlan('free');
  await openApp(page, '/', driver);
  await logPrivateTrip(page);
  await page.getByRole('button', { name: /Please check/ }).waitFor();

  await setPlan('business');
  await page.reload();

  await expect.poll(() => pullRecords(admin, 'trip')).toHaveLength(1);
});

test('the PDF shows a correction beside its trip', async ({ page }) => {
  const { driver, vehicleId } = await seedFleet();
  await seedRecords(driver, 'trip', [buildTrip(vehicleId)]);
  await openApp(page, '/fleet/trips', driver);
  await pressButton(page, /^Private/);
  await pressButton(page, 'Correct trip');
  await fillField(page, 'End', '1045');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'History' }).waitFor();
  await pressButton(page, 'Back');

  const { content } = await captureSharedFile(page, () => pressButton(page, 'Export PDF'));

  expect(String(content)).toMatch(/Corrected: Jonas Weber · .+ · End: 1,040\skm → 1,045\skm/);
});

test('a damage reported offline reaches the admin’s PDF with its photo', async ({
  page,
  context,
  browser,
}) => {
  const { admin, driver } = await seedFleet();
  await openApp(page, '/', driver);
  await pressButton(page, 'Report damage');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Rear' }).click();
  await fillField(page, 'What happened?', 'Reversed into a bollard');
  await choosePhotos(page, 'Gallery');
  await page.getByText('1 of up to 8 photos').waitFor();
  await pressButton(page, 'Save');
  await page.getByText('Damage saved').waitFor();
  await context.setOffline(false);
  await expect.poll(() => pullRecords(admin, 'photo')).toMatchObject([{ isUploaded: true }]);
  const adminPage = await browser.newPage();
  await openApp(adminPage, '/fleet/damages', admin);
  await pressButton(adminPage, /^Rear/);

  const { content } = await captureSharedFile(adminPage, () =>
    pressButton(adminPage, 'Export PDF'),
  );

  expect(String(content)).toMatch(
    /Jonas Weber.+Reversed into a bollard.+data:image\/jpeg;base64,\/9j/s,
  );
  await adminPage.close();
});

test('completing an audit from a template moves its due date', async ({ page }) => {
  const { admin, vehicleId } = await seedFleet();
  await openApp(page, `/fleet/audits?vehicleId=${vehicleId}`, admin);
  await pressButton(page, 'New audit plan');
  await pressButton(page, /^Vehicle safety check/);
  await pressButton(page, 'Save');
  await pressButton(page, /^Service 1/);

  await pressButton(page, 'Complete audit');
  await pressButton(page, 'Mark the rest as OK');
  await pickDate(page, 'Checked on', '2026-03-02');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Next due: 2 Mar 2027')).toBeVisible();
});
