import type { Page } from '@playwright/test';

import { type Credentials, getCredits } from '@/lib/api/generated';

import { analyzePhoto, startPaidAnalysis } from '../support/analyses';
import {
  type AccountOptions,
  buildRequestOptions,
  configureStandIn,
  createAccount,
  getStandInRequestUrls,
} from '../support/dev-api';
import { choosePhotos, denyCamera } from '../support/photos';
import {
  captureSharedFile,
  expect,
  fillField,
  getField,
  openApp,
  pressButton,
  test,
} from '../support/playwright';
import { pullRecords, seedRecords, seedVehicle } from '../support/seed-records';

async function getLedgerDeltas(credentials: Credentials) {
  const { data } = await getCredits(buildRequestOptions(credentials));
  return data.entries.map((entry) => entry.delta).reverse();
}

/** Opens pathPrefix followed by the id of a new account's only vehicle. */
async function openWithVehicle(page: Page, pathPrefix: string, options?: AccountOptions) {
  const credentials = await createAccount(options);
  await openApp(page, pathPrefix + (await seedVehicle(credentials)), credentials);
}

async function scanFromAddVehicle(page: Page) {
  const credentials = await createAccount();
  await openApp(page, '/vehicles/add', credentials);
  await pressButton(page, /^Scan/);
  await analyzePhoto(page, 'Identify vehicle');
  return credentials;
}

test('a failed invoice check shows an error and refunds the credit', async ({ page }) => {
  const credentials = await createAccount();
  await configureStandIn('ai', { failureStatusCode: 500 });
  await openApp(page, '/invoice-check', credentials);

  await analyzePhoto(page, 'Check invoice');

  await expect(page.getByRole('alert')).toContainText(/refunded.*AI service isn’t available/);
  expect(await getLedgerDeltas(credentials)).toEqual([10, -1, 1]);
});

test('Common issues at a balance of 0 opens Credits and makes no call', async ({ page }) => {
  await openWithVehicle(page, '/vehicles/', { balance: 0 });
  await page.waitForLoadState('networkidle');

  await pressButton(page, 'Common issues');

  await expect(page.getByRole('heading', { name: 'Credits & plans' })).toBeVisible();
  expect(await getStandInRequestUrls('ai')).toEqual([]);
});

test('a scanned registration document is not stored by default', async ({ page }) => {
  const credentials = await scanFromAddVehicle(page);

  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecords(credentials, 'vehicle'))
    .toMatchObject([{ make: 'VW', tsn: 'BVM', vin: 'WVWZZZAUZHW000417' }]);
  expect(await pullRecords(credentials, 'photo')).toEqual([]);
});

test('a scanned registration document is stored with the toggle on', async ({ page }) => {
  const credentials = await scanFromAddVehicle(page);

  await page.getByRole('switch', { name: 'Store registration document image' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecords(credentials, 'photo'))
    .toMatchObject([{ kind: 'reg_doc', isUploaded: true }]);
});

test('a denied camera leads from the scan to HSN/TSN entry', async ({ page }) => {
  await openApp(page, '/vehicle-scan', await createAccount());
  await denyCamera(page);

  await pressButton(page, 'Camera');
  await pressButton(page, 'Enter HSN/TSN');

  await expect(getField(page, 'HSN')).toBeVisible();
});

test('an invoice result prefills a diary entry', async ({ page }) => {
  await openWithVehicle(page, '/invoice-check?vehicleId=');
  await analyzePhoto(page, 'Check invoice');

  await pressButton(page, 'Add to diary');

  await expect(getField(page, 'Amount')).toHaveValue('603.33');
});

test('a receipt scan fills the diary form', async ({ page }) => {
  await openWithVehicle(page, '/diary/new?vehicleId=');

  await pressButton(page, 'Scan receipt · 1 credit');
  await choosePhotos(page, 'Gallery');
  await pressButton(page, 'Read receipt');
  await pressButton(page, 'Use 1 credit');

  await expect(getField(page, 'Amount')).toHaveValue('603.33');
});

test('a warning light prefills a maintenance item', async ({ page }) => {
  await openWithVehicle(page, '/warning-light?vehicleId=');
  await analyzePhoto(page, 'Identify light');

  await pressButton(page, 'Add to maintenance');

  await expect(getField(page, 'Title')).toHaveValue('Check engine light');
});

test('Research finds the common issues of a model that is not in the garage', async ({ page }) => {
  await openApp(page, '/research', await createAccount());
  await pressButton(page, /^Common issues/);
  await fillField(page, 'Make', 'VW');
  await fillField(page, 'Model', 'Golf');
  await fillField(page, 'Year', '2017');

  await startPaidAnalysis(page, 'Find issues');

  await expect(page.getByText('3 known issues')).toBeVisible();
});

test('the common issues of a scanned car can be shared as a PDF', async ({ page }) => {
  await openApp(page, '/vehicle-scan', await createAccount());
  await analyzePhoto(page, 'Identify vehicle');
  await pressButton(page, /^Common issues/);
  await startPaidAnalysis(page, 'Find issues');
  await expect(page.getByText('3 known issues')).toBeVisible();

  const file = await captureSharedFile(page, () => pressButton(page, 'PDF'));

  expect(file.content.toString()).toMatch(/VW Golf.*Worn dual clutch/s);
});

test('a second holiday check reuses the common issues for free', async ({ page }) => {
  await openWithVehicle(page, '/holiday-check?vehicleId=');
  await startPaidAnalysis(page, 'Start check');

  await pressButton(page, 'Check again');
  await pressButton(page, 'Start check');
  await pressButton(page, 'Start for free');
  await page.getByRole('radio', { name: 'Issues' }).click();

  await expect(page.getByText('Worn dual clutch')).toBeVisible();
  expect(await getStandInRequestUrls('ai')).toHaveLength(1);
});

test('a holiday check at a balance of 0 counts the unrepaired recalls', async ({ page }) => {
  const credentials = await createAccount({ balance: 0 });
  const vehicleId = await seedVehicle(credentials);
  await seedRecords(credentials, 'recallRepair', [{ vehicleId, campaignId: '000001' }]);
  await openApp(page, `/holiday-check?vehicleId=${vehicleId}`, credentials);

  await pressButton(page, 'Start check');
  await pressButton(page, 'Start for free');

  await expect(page.getByText('1 thing to do')).toBeVisible();
});

test('sending again after a lost response charges once', async ({ page }) => {
  const credentials = await createAccount();
  await openApp(page, '/common-issues?make=VW&model=Golf&year=2017', credentials);
  await page.route(/\/(ai|research)\//, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await startPaidAnalysis(page, 'Find issues');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();

  await startPaidAnalysis(page, 'Find issues');

  await expect(page.getByText('3 known issues')).toBeVisible();
  expect(await getLedgerDeltas(credentials)).toEqual([10, -1]);
});

test('an analysis that was left opens offline from Recent', async ({ page, context }) => {
  await configureStandIn('ai', { delaySeconds: 2 });
  await openApp(page, '/research', await createAccount());
  await pressButton(page, /Warning light/);
  await analyzePhoto(page, 'Identify light');
  await pressButton(page, 'Continue in the background');
  await expect(page.getByText('Check engine light')).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, /Check engine light/);

  await expect(page.getByRole('heading', { name: 'Workshop soon' })).toBeVisible();
});

test('a deleted result is removed from the server', async ({ page }) => {
  const credentials = await createAccount();
  await openApp(page, '/common-issues?make=VW&model=Golf&year=2017', credentials);
  await startPaidAnalysis(page, 'Find issues');

  await pressButton(page, 'Delete result');
  await pressButton(page, 'Delete');

  await expect.poll(() => pullRecords(credentials, 'research')).toEqual([]);
});
