import type { Page } from '@playwright/test';

import { openDashboard, openDashboardPage, openTableRow } from '../support/dashboard';
import { createAccount, generateEmail } from '../support/dev-api';
import { createFleetOwner } from '../support/fleet';
import { expect, fillField, pressButton, test } from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

const DATA_PAGES = ['overview', 'vehicles', 'trips', 'costs', 'damages', 'audits'] as const;

async function saveLoadedScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot(page, `dashboard-${name}`);
}

async function openDemoFleet(page: Page) {
  await openDashboard(page, 'overview', await createAccount({ email: 'fleet@example.com' }));
}

test('dashboard sign-in', async ({ page, t }) => {
  await openDashboard(page, 'overview', null);
  await saveLoadedScreen(page, 'sign-in');
  await fillField(page, t('auth.email'), generateEmail());
  await pressButton(page, t('auth.sendCode'));
  await fillField(page, t('auth.code.label'), '417000');
  await pressButton(page, t('auth.code.confirm'));
  await expect(page.getByRole('alert')).toBeVisible();
  await saveLoadedScreen(page, 'wrong-code');
  await pressButton(page, t('dashboard.legal.title'));
  await saveLoadedScreen(page, 'legal');
});

test('dashboard plan gate', async ({ page, t }) => {
  await openDashboard(page, 'overview', await createFleetOwner('business'));
  await expect(page.getByText(t('dashboard.gate.plan.title'))).toBeVisible();
  await saveLoadedScreen(page, 'plan-gate');
});

test('dashboard pages', async ({ page, t }) => {
  await openDemoFleet(page);
  for (const name of [...DATA_PAGES, 'drivers', 'exports'] as const) {
    await openDashboardPage(page, t(`dashboard.${name}.title`));
    await saveLoadedScreen(page, name);
  }
});

test('dashboard dialogs', async ({ page, t }) => {
  async function saveDialog(name: string) {
    await saveLoadedScreen(page, name);
    await page.keyboard.press('Escape');
  }
  await openDemoFleet(page);
  await openDashboardPage(page, t('dashboard.vehicles.title'));
  await openTableRow(page, 'Superb');
  await saveLoadedScreen(page, 'vehicle');
  await pressButton(page, t('fleet.members.assignDrivers'));
  await saveDialog('assign-drivers');
  await openDashboardPage(page, t('dashboard.drivers.title'));
  await pressButton(page, t('fleet.members.invite'));
  await saveDialog('invite');
  await openTableRow(page, t('fleet.members.invited'));
  await saveDialog('member');
  await openDashboardPage(page, t('dashboard.trips.title'));
  await openTableRow(page, t('trips.purposes.business'));
  await saveDialog('trip');
  await openDashboardPage(page, t('dashboard.damages.title'));
  await openTableRow(page, t('damages.statuses.open'));
  await saveDialog('damage');
  await openDashboardPage(page, t('dashboard.audits.title'));
  await pressButton(page, t('audits.add'));
  await saveDialog('new-audit-plan');
  await openTableRow(page, 'M BH 101');
  await pressButton(page, t('common.delete'));
  await saveDialog('delete-audit-plan');
  await saveDialog('edit-audit-plan');
  await page
    .getByRole('button', { name: t('audits.complete.action') })
    .first()
    .click();
  await pressButton(page, t('common.save'));
  await saveDialog('complete-audit');
  await page.getByRole('radio', { name: t('audits.results.title') }).check();
  await saveLoadedScreen(page, 'audit-results');
  await openTableRow(page, 'M BH');
  await saveDialog('audit-result');
});

test('dashboard empty states', async ({ page, t }) => {
  await openDashboard(page, 'overview', await createFleetOwner());
  for (const name of DATA_PAGES) {
    await openDashboardPage(page, t(`dashboard.${name}.title`));
    await saveLoadedScreen(page, `${name}-empty`);
  }
  await page.getByRole('searchbox').fill('Trabant');
  await expect(page.getByText(t('dashboard.table.noMatch'))).toBeVisible();
  await saveLoadedScreen(page, 'no-match');
});

test('dashboard loading and offline states', async ({ page, context, t }) => {
  await page.route('**/fleet/dashboard/overview*', () => {});
  await openDemoFleet(page);
  await expect(page.getByRole('navigation')).toBeVisible();
  await saveScreenshot(page, 'dashboard-loading');
  await context.setOffline(true);
  await openDashboardPage(page, t('dashboard.trips.title'));
  await saveLoadedScreen(page, 'offline');
});
