import { openAsBlob } from 'node:fs';

import {
  addFleetVehicle,
  createAuditPlans,
  revokeSession,
  uploadPhotoFile,
} from '@/lib/api/generated';
import { getToday } from '@/lib/dates/calendar-date';

import { API_URL } from '../support/addresses';
import { DESKTOP_OPTIONS, getTableRows, openDashboard, openTableRow } from '../support/dashboard';
import {
  buildRequestOptions,
  createAccount,
  generateEmail,
  getLatestCode,
  getMails,
} from '../support/dev-api';
import { buildDiaryEntry } from '../support/diary-records';
import { buildDamage, buildTrip, createFleetOwner, seedFleet } from '../support/fleet';
import { captureSharedFile, expect, fillField, pressButton, test } from '../support/playwright';
import { seedRecords } from '../support/seed-records';

test.use(DESKTOP_OPTIONS);

/** Seeds 30 trips of 1 km to 30 km. */
async function seedFleetWithTrips() {
  const fleet = await seedFleet();
  const trips = Array.from({ length: 30 }, (_, index) =>
    buildTrip(fleet.vehicleId, { endKm: 1001 + index }),
  );
  await seedRecords(fleet.driver, 'trip', trips);
  return fleet;
}

test('an admin signs in with a code', async ({ page }) => {
  const { email } = (await createFleetOwner()).account;
  await openDashboard(page, 'overview', null);

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await page.getByText('Check your inbox').waitFor();
  await fillField(page, '6-digit code', await getLatestCode(email));
  await pressButton(page, 'Confirm');

  await expect(page.getByText('Brandl GmbH')).toBeVisible();
});

test('a revoked session returns to the sign-in', async ({ page }) => {
  const admin = await createFleetOwner();
  await revokeSession(buildRequestOptions(admin));

  await openDashboard(page, 'overview', admin);

  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
});

test('the plan gate opens after an upgrade from Business', async ({ page }) => {
  const admin = await createFleetOwner('business');
  await openDashboard(page, 'overview', admin);
  await expect(page.getByText('The dashboard comes with Business Pro')).toBeVisible();

  await createAccount({ email: admin.account.email, plan: 'business_pro' });
  await pressButton(page, 'Check again');

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('a driver is referred to the app', async ({ page }) => {
  await openDashboard(page, 'trips', (await seedFleet()).driver);

  await expect(page.getByText('The dashboard is for admins')).toBeVisible();
});

test('the overview sums the distance of the period', async ({ page }) => {
  await openDashboard(page, 'overview', (await seedFleetWithTrips()).admin);

  await page.getByLabel('Period').selectOption('All time');

  await expect(page.getByRole('link', { name: 'Distance 465 km 30 trips' })).toBeVisible();
});

test('the overview shows no zero for unchecked recalls', async ({ page }) => {
  await openDashboard(page, 'overview', (await seedFleet()).admin);

  await expect(
    page.getByRole('link', { name: 'Open recalls – 1 vehicle not checked yet' }),
  ).toBeVisible();
});

test('the dashboard loads nothing from another host', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openDashboard(page, 'overview', await createFleetOwner());
  await page.getByText('Nothing is due').waitFor();

  expect([...origins]).toEqual([API_URL]);
});

test('the second page of trips continues the sort order', async ({ page }) => {
  await openDashboard(page, 'trips', (await seedFleetWithTrips()).admin);
  await page.getByLabel('Period').selectOption('All time');

  await pressButton(page, 'Distance');
  await pressButton(page, 'Next page');

  await expect(page.getByRole('cell', { name: /^\d+\skm$/ })).toHaveText([
    '5 km',
    '4 km',
    '3 km',
    '2 km',
    '1 km',
  ]);
});

test('the search finds a driver by number plate', async ({ page }) => {
  await openDashboard(page, 'drivers', (await seedFleet()).admin);

  await page.getByRole('searchbox').fill('m-bh101');

  await expect(getTableRows(page)).toHaveText([/Jonas Weber/]);
});

test('a vehicle’s link to its trips omits those of a longer number plate', async ({ page }) => {
  const { admin, vehicleId } = await seedFleet();
  await seedRecords(admin, 'trip', [buildTrip(vehicleId, { date: getToday() })]);
  const body = { make: 'VW', model: 'Polo', year: 2021, plate: 'M BH 10' };
  await addFleetVehicle({ ...buildRequestOptions(admin), body });
  await openDashboard(page, 'vehicles', admin);
  await openTableRow(page, 'VW Polo');

  await page.getByRole('dialog').getByRole('link', { name: 'Trips' }).click();

  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('a dialog returns the keyboard focus to its row', async ({ page }) => {
  await openDashboard(page, 'vehicles', (await seedFleet()).admin);
  const rowButton = page.getByRole('button', { name: 'VW Caddy' });
  await rowButton.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(rowButton).toBeFocused();
});

async function seedDamageWithPhoto() {
  const { admin, driver, vehicleId } = await seedFleet();
  const photoIds = await seedRecords(driver, 'photo', [
    { vehicleId, kind: 'damage', isUploaded: false },
  ]);
  const body = { file: await openAsBlob('assets/icon.png') };
  await uploadPhotoFile({ ...buildRequestOptions(driver), path: { photo_id: photoIds[0]! }, body });
  await seedRecords(driver, 'damage', [buildDamage(vehicleId, { photoIds })]);
  return admin;
}

test('a damage report shows its photo', async ({ page }) => {
  await openDashboard(page, 'damages', await seedDamageWithPhoto());

  await openTableRow(page, 'Dent');

  await expect(page.getByAltText('Photo of the damage')).toHaveJSProperty('naturalWidth', 1024);
});

test('an admin invites a driver with a vehicle', async ({ page }) => {
  const email = generateEmail();
  await openDashboard(page, 'drivers', (await seedFleet()).admin);

  await pressButton(page, 'Invite driver');
  await fillField(page, 'E-mail', email);
  await page.getByRole('checkbox', { name: 'M BH 101' }).check();
  await pressButton(page, 'Send invitation');

  await expect(getTableRows(page).filter({ hasText: email })).toHaveText(/Invited.*M BH 101/);
  expect(await getMails(email)).toHaveLength(1);
});

test('closing a form keeps its input until the discard is confirmed', async ({ page }) => {
  await openDashboard(page, 'drivers', await createFleetOwner());
  await pressButton(page, 'Invite driver');
  await fillField(page, 'E-mail', 'jonas@');

  await page.keyboard.press('Escape');
  await page.getByText('Discard your changes?').waitFor();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('jonas@');
});

test('an admin withdraws an invitation', async ({ page }) => {
  await openDashboard(page, 'drivers', (await seedFleet({ isAccepted: false })).admin);

  await openTableRow(page, 'Jonas Weber');
  await pressButton(page, 'Withdraw invitation');
  await page
    .getByRole('dialog', { name: 'Withdraw the invitation?' })
    .getByText('Withdraw invitation')
    .click();

  await expect(page.getByText('Jonas Weber')).toHaveCount(0);
});

test('an admin unassigns a driver from a vehicle', async ({ page }) => {
  await openDashboard(page, 'vehicles', (await seedFleet()).admin);

  await openTableRow(page, 'VW Caddy');
  await pressButton(page, 'Assign drivers');
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).uncheck();
  await pressButton(page, 'Save');

  await expect(getTableRows(page)).toHaveText([/Nobody assigned/]);
});

test('an admin creates an audit plan from a template', async ({ page }) => {
  await openDashboard(page, 'audits', (await seedFleet()).admin);

  await pressButton(page, 'New audit plan');
  await page.getByLabel('What do you want to check?').selectOption('Tyre change');
  await pressButton(page, 'All');
  await page.getByText('1 selected').waitFor();
  await pressButton(page, 'Save');

  await expect(getTableRows(page)).toHaveText([/Tyre change.*M BH 101.*Every six months/]);
});

test('completing an audit moves its due date', async ({ page }) => {
  const { admin, vehicleId } = await seedFleet();
  const plan = { title: 'Check', checklist: ['Brakes'], intervalDays: 30, nextDue: '2026-02-01' };
  await createAuditPlans({
    ...buildRequestOptions(admin),
    body: { ...plan, vehicleIds: [vehicleId] },
  });
  await openDashboard(page, 'audits', admin);

  await pressButton(page, 'Complete audit');
  await page.getByRole('radio', { name: 'OK' }).check();
  await page.getByLabel('Checked on').fill('2026-03-02');
  await pressButton(page, 'Save');

  await expect(getTableRows(page)).toHaveText([/1 Apr 2026.*Passed/]);
});

test('the cost export contains only the chosen period', async ({ page }) => {
  const { admin, vehicleId } = await seedFleet();
  const entries = ['2026-02-28', '2026-03-01'].map((date) => buildDiaryEntry(vehicleId, { date }));
  await seedRecords(admin, 'diaryEntry', entries);
  await openDashboard(page, 'exports', admin);

  await page.getByRole('radio', { name: 'Custom' }).check();
  await page.getByLabel('From').fill('2026-03-01');
  const file = await captureSharedFile(page, () => pressButton(page, 'Download: Costs'));

  expect(file.content.toString().match(/^[^;\r\n]+/gm)).toEqual(['\ufeffDate', '01.03.2026']);
});

test('the photo export contains a driver’s photo', async ({ page }) => {
  await openDashboard(page, 'exports', await seedDamageWithPhoto());

  const file = await captureSharedFile(page, () => pressButton(page, 'Download: Damage photos'));

  expect(file.name).toBe('Radstand-Damage-photos.zip');
  expect(file.content.toString()).toContain('M-BH-101-2026-03-02-Rear-');
});
