import { configureStandIn, createAccount } from '../support/dev-api';
import { expect, openApp, pressButton, test } from '../support/playwright';
import { buildRecall, buildRecallCheck, buildUsRecall, GOLF_RESULT_PATH } from '../support/recalls';
import { saveScreenshot } from '../support/screenshots';
import { seedVehicle } from '../support/seed-records';

test('recall form and offline state', async ({ page, context, t }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials, { nickname: 'Daily' });
  await openApp(page, '/recalls', credentials);
  await expect(page.getByText(t('recalls.form.garage'))).toBeVisible();
  await saveScreenshot(page, 'recalls-form');

  await pressButton(page, 'VW');
  await pressButton(page, t('recalls.form.submit'));
  await saveScreenshot(page, 'recalls-form-errors');

  await context.setOffline(true);
  await pressButton(page, /Daily/);
  await expect(page.getByText(t('recalls.connection.offline'))).toBeVisible();
  await saveScreenshot(page, 'recalls-offline');
});

test('recall list, details and repair mark', async ({ page, t }) => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, { vin: 'WVWZZZAUZHW000001' });
  await configureStandIn('kba', { delaySeconds: 2 });
  await openApp(page, `${GOLF_RESULT_PATH}&vehicleId=${vehicleId}`, credentials);
  await expect(page.getByRole('heading', { name: t('recalls.title') })).toBeVisible();
  await saveScreenshot(page, 'recalls-loading');

  await expect(page.getByText(t('recalls.vinNotice'))).toBeVisible();
  await saveScreenshot(page, 'recalls');

  await page.getByText(t('recalls.categories.fuel_system')).click();
  await saveScreenshot(page, 'recalls-detail-us');

  await pressButton(page, t('common.close'));
  await page.getByText(t('recalls.categories.airbags'), { exact: true }).click();
  await saveScreenshot(page, 'recalls-detail');

  await pressButton(page, t('recalls.repair.mark'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot(page, 'recalls-repaired');
});

test('recall warnings', async ({ page, t }) => {
  const check = buildRecallCheck([
    buildRecall({ match: 'previous_year', productionStartYear: 2014, productionEndYear: 2016 }),
    buildRecall({ campaignId: '1002', doNotDrive: true, parkOutside: true }),
    buildRecall({ campaignId: '1003', match: 'related_model' }),
    buildUsRecall(),
    buildUsRecall({ campaignId: '23V124000' }),
  ]);
  await page.route(/\/recalls\?/, (route) => route.fulfill({ json: check }));
  await openApp(page, GOLF_RESULT_PATH, await createAccount());
  await expect(page.getByText(t('recalls.doNotDrive.message'))).toBeVisible();
  await saveScreenshot(page, 'recalls-warnings');
});

test('both recall sources unavailable', async ({ page, t }) => {
  await configureStandIn('kba', { failureStatusCode: 503 });
  await configureStandIn('nhtsa', { failureStatusCode: 504 });
  await openApp(page, GOLF_RESULT_PATH, await createAccount());
  await expect(page.getByText(t('recalls.connection.sourcesDown'))).toBeVisible();
  await saveScreenshot(page, 'recalls-unavailable');
});

for (const { name, query, failureStatusCode } of [
  { name: 'recalls-clear', query: 'make=Mercedes&model=SL&year=1985' },
  { name: 'recalls-unlisted', query: 'make=Skoda&model=Oktavia&year=2017' },
  { name: 'recalls-unlisted-make', query: 'make=Hundai&model=i30&year=2017' },
  { name: 'recalls-incomplete', query: 'make=VW&model=Golf&year=1985', failureStatusCode: 504 },
]) {
  test(name, async ({ page, t }) => {
    await configureStandIn('nhtsa', { failureStatusCode });
    await openApp(page, `/recalls/result?${query}`, await createAccount());
    await expect(page.getByText(t('recalls.vinNotice'))).toBeVisible();
    await saveScreenshot(page, name);
  });
}
