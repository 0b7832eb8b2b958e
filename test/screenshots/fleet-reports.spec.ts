import { createAccount } from '../support/dev-api';
import { createFleetOwner } from '../support/fleet';
import { expect, openApp, pressButton, test } from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

const COSTS_URL = '**/fleet/costs/months*';

test('fleet costs', async ({ page, t }) => {
  await openApp(page, '/fleet', await createAccount({ email: 'fleet@example.com' }));
  await page.getByText(t('fleetReports.costs.summary')).click();
  await expect(page.getByText('M BH 104 ·')).toBeVisible();
  await saveScreenshot(page, 'fleet-costs');
});

test('fleet cost states', async ({ page, t }) => {
  await page.route(COSTS_URL, (route) => route.abort());
  await openApp(page, '/fleet/costs', await createFleetOwner());
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await saveScreenshot(page, 'fleet-costs-offline');

  await page.unroute(COSTS_URL);
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('fleetReports.costs.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'fleet-costs-empty');
});

test('fleet export', async ({ page, context, t }) => {
  await openApp(page, '/fleet/export', await createFleetOwner());
  await expect(page.getByText(t('fleetReports.export.format'))).toBeVisible();
  await saveScreenshot(page, 'fleet-export');

  await context.setOffline(true);
  await page.getByText(t('fleetReports.export.periods.custom')).click();
  await page.getByText(t('fleetReports.export.contents.trips')).click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await saveScreenshot(page, 'fleet-export-offline');
});
