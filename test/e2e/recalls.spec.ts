import { getCredits } from '@/lib/api/generated';

import {
  buildRequestOptions,
  configureStandIn,
  createAccount,
  getStandInRequestUrls,
} from '../support/dev-api';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { buildRecall, buildRecallCheck, buildUsRecall, GOLF_RESULT_PATH } from '../support/recalls';
import { pullRecords, seedRecords, seedVehicle } from '../support/seed-records';

const GOLF_FORM_PATH = '/recalls?make=VW&model=Golf&year=2017';

test('acceptance check 3: each open fetches again, free of charge', async ({ page }) => {
  const credentials = await createAccount();
  await openApp(page, `/vehicles/${await seedVehicle(credentials)}`, credentials);

  await pressButton(page, 'Recall check');
  await expect(page.getByText('2 recalls found')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Recall check');

  await expect(page.getByRole('button', { name: /Ref\./ })).toHaveCount(2);
  expect(await getStandInRequestUrls('kba')).toHaveLength(2);
  expect((await getCredits(buildRequestOptions(credentials))).data.balance).toBe(10);
});

test('Research checks a car as its owner names it', async ({ page }) => {
  await openApp(page, '/research', await createAccount());

  await pressButton(page, /Recall check/);
  await fillField(page, 'Make', 'skoda');
  await fillField(page, 'Model', 'Octavia Combi 2.0 TDI');
  await fillField(page, 'Year', '2015');
  await pressButton(page, 'Check recalls');

  await expect(page.getByText('2 recalls found')).toBeVisible();
  await expect(page.getByText('Not sold in the US')).toBeVisible();
});

test('a car without campaigns gets an all-clear that names the binding VIN check', async ({
  page,
}) => {
  await openApp(page, '/recalls/result?make=VW&model=Golf&year=1985', await createAccount());

  await expect(page.getByText('No recalls found')).toBeVisible();
  await expect(page.getByText('Only a VIN check with the manufacturer is binding.')).toBeVisible();
});

test('a failed US source prevents the all-clear', async ({ page }) => {
  await configureStandIn('nhtsa', { failureStatusCode: 504 });

  await openApp(page, '/recalls/result?make=VW&model=Golf&year=1985', await createAccount());

  await expect(page.getByText(/The US source .* was not checked/)).toBeVisible();
  await expect(page.getByText('No recalls found')).toBeHidden();
});

test('two failed sources show the connection message', async ({ page }) => {
  await configureStandIn('kba', { failureStatusCode: 503 });
  await configureStandIn('nhtsa', { failureStatusCode: 504 });

  await openApp(page, GOLF_RESULT_PATH, await createAccount());

  await expect(page.getByText('Recall data needs a connection.')).toBeVisible();
});

test('offline, the connection message replaces the previous result', async ({ page, context }) => {
  await openApp(page, GOLF_FORM_PATH, await createAccount());
  await pressButton(page, 'Check recalls');
  await expect(page.getByText('2 recalls found')).toBeVisible();
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await pressButton(page, 'Check recalls');

  await expect(page.getByText('Recall data needs a connection.')).toBeVisible();
  await expect(page.getByText('2 recalls found')).toBeHidden();
});

test('a misspelled model is corrected with one tap', async ({ page }) => {
  await openApp(page, '/recalls/result?make=VW&model=Glof&year=2017', await createAccount());

  await pressButton(page, 'Did you mean Golf?');

  await expect(page.getByText('2 recalls found')).toBeVisible();
});

test('a long list can be filtered by market', async ({ page }) => {
  const germanRecalls = ['1', '2', '3', '4'].map((campaignId) => buildRecall({ campaignId }));
  const check = buildRecallCheck([...germanRecalls, buildUsRecall()]);
  await page.route(/\/recalls\?/, (route) => route.fulfill({ json: check }));
  await openApp(page, GOLF_RESULT_PATH, await createAccount());

  await selectOption(page, 'USA');

  await expect(page.getByText(/Ref\./)).toHaveText(['Model year 2017 · Ref. 23V123000']);
});

test('the shared text names a source that was not checked', async ({ page }) => {
  await configureStandIn('nhtsa', { failureStatusCode: 504 });
  await openApp(page, GOLF_RESULT_PATH, await createAccount());

  const { content } = await captureSharedFile(page, () => pressButton(page, 'Share'));

  expect(content.toString()).toContain('USA · NHTSA: Not checked');
});

test('a repair mark is synced', async ({ page }) => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  await openApp(page, `${GOLF_RESULT_PATH}&vehicleId=${vehicleId}`, credentials);

  await pressButton(page, /Airbags/);
  await pressButton(page, 'Mark as repaired');

  await expect
    .poll(() => pullRecords(credentials, 'recallRepair'))
    .toMatchObject([{ vehicleId, campaignId: '000001' }]);
});

test('reopening a campaign removes the marks of all devices', async ({ page }) => {
  const credentials = await createAccount();
  const repair = { vehicleId: await seedVehicle(credentials), campaignId: '000001' };
  await seedRecords(credentials, 'recallRepair', [repair, repair]);
  await openApp(page, `${GOLF_RESULT_PATH}&vehicleId=${repair.vehicleId}`, credentials);

  await pressButton(page, /Repaired.*Airbags/);
  await pressButton(page, 'Mark as open again');

  await expect.poll(() => pullRecords(credentials, 'recallRepair')).toEqual([]);
});
