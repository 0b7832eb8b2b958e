import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { createAccount } from '../support/dev-api';
import { buildTrip, createFleetOwner, seedFleet } from '../support/fleet';
import { choosePhotos } from '../support/photos';
import {
  captureSharedFile,
  fillField,
  openApp,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { savePdf, saveScreenshot } from '../support/screenshots';
import { seedRecords } from '../support/seed-records';

/** Presses the button whose name starts with label. */
async function saveAfterPress(page: Page, label: string, screenshotName: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .first()
    .click();
  await saveScreenshot(page, `fleet-${screenshotName}`);
}

async function openDemoFleet(page: Page, email = 'fleet@example.com') {
  await openApp(page, '/', await createAccount({ email }));
  await page.getByText('Service 1').waitFor();
}

test('admin', async ({ page, context, t }) => {
  await openDemoFleet(page);
  await saveScreenshot(page, 'fleet-garage');
  await saveAfterPress(page, 'Service 1', 'vehicle');
  await pressButton(page, t('common.back'));
  await saveAfterPress(page, 'Brandl', 'home');
  await saveAfterPress(page, `.* ${t('fleet.members.title')}$`, 'members');
  await saveAfterPress(page, 'Jonas', 'member');
  await saveAfterPress(page, t('common.moreActions'), 'member-menu');
  await saveAfterPress(page, t('fleet.confirmations.remove.action'), 'member-remove');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await saveAfterPress(page, 'Lena', 'member-invited');
  await saveAfterPress(page, t('fleet.members.assignVehicles'), 'assign');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.back'));
  await saveAfterPress(page, t('fleet.members.invite'), 'invite');
  await context.setOffline(true);
  await fillField(page, t('fleet.members.email'), 'new@example.com');
  await saveAfterPress(page, t('fleet.members.send'), 'invite-offline');
});

test('organization dialogs', async ({ page, context, t }) => {
  await openDemoFleet(page);
  await pressButton(page, /^Brandl/);
  await pressButton(page, t('common.moreActions'));
  await saveAfterPress(page, t('fleet.rename'), 'rename');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.moreActions'));
  await saveAfterPress(page, t('fleet.confirmations.delete.action'), 'delete');
  await context.setOffline(true);
  await saveAfterPress(page, t('common.cancel'), 'home-offline');
});

test('mileage log', async ({ page, t }) => {
  await openDemoFleet(page);
  await pressButton(page, /^Brandl/);
  await saveAfterPress(page, t('trips.title'), 'trips');
  // A tab on a phone, and a heading on a tablet.
  await page.getByText(t('trips.totals.drivers'), { exact: true }).last().click();
  await saveScreenshot(page, 'fleet-trips-drivers');
  await saveAfterPress(page, t('trips.log'), 'vehicle-choice');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('trips.title'));
  await saveAfterPress(page, 'Service 1', 'log');
  const file = await captureSharedFile(page, () => pressButton(page, t('fleet.exportPdf')));
  await savePdf(page, 'fleet-log', String(file.content));
  await saveAfterPress(page, `.*${t('trips.flags.corrected')}`, 'trip');
  await saveAfterPress(page, t('trips.cancel.action'), 'trip-cancel');
});

test('audits', async ({ page, t }) => {
  await openApp(page, '/fleet/audits', await createAccount({ email: 'fleet@example.com' }));
  await page.getByRole('button', { name: /^Service 1/ }).waitFor();
  await saveScreenshot(page, 'fleet-audits');
  await selectOption(page, t('audits.results.title'));
  await saveScreenshot(page, 'fleet-audit-results');
  await saveAfterPress(page, `.*${t('audits.results.failed', { count: 1 })}`, 'audit-result');
  await pressButton(page, t('common.close'));
  await selectOption(page, t('audits.upcoming'));
  await saveAfterPress(page, t('audits.add'), 'audit-templates');
  await saveAfterPress(page, t('audits.templates.driver_check.title'), 'audit-form');
  await pressButton(page, t('common.back'));
  await saveAfterPress(page, 'Service 1', 'audit');
  await pressButton(page, t('audits.complete.action'));
  await page.getByRole('radio', { name: 'OK' }).first().click();
  await page
    .getByRole('radio', { name: t('audits.complete.failed') })
    .nth(1)
    .click();
  await saveScreenshot(page, 'fleet-audit-complete');
});

test('driver', async ({ page, t }) => {
  await openDemoFleet(page, 'driver@example.com');
  await saveScreenshot(page, 'fleet-driver-garage');
  await saveAfterPress(page, t('trips.log'), 'trip-form');
  await saveAfterPress(page, t('common.save'), 'trip-form-errors');
  await pressButton(page, t('common.back'));
  await saveAfterPress(page, 'Brandl', 'driver-home');
  await saveAfterPress(page, `.*${t('damages.title')}$`, 'damages');
  await saveAfterPress(page, t('damages.areas.rear'), 'damage');
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('damages.edit'));
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await saveScreenshot(page, 'fleet-damage-form');
  await pressButton(page, t('common.save'));
  const file = await captureSharedFile(page, () => pressButton(page, t('fleet.exportPdf')));
  await savePdf(page, 'fleet-damage', String(file.content));
});

test('invitation', async ({ page, t }) => {
  await openApp(page, '/', (await seedFleet({ isAccepted: false })).driver);
  await page.getByText(t('fleet.invitation.accept'), { exact: true }).waitFor();
  await saveScreenshot(page, 'fleet-invitation');
});

for (const [name, plan] of [
  ['offer', 'free'],
  ['setup', 'business'],
] as const) {
  test(name, async ({ page, t }) => {
    await openApp(page, '/fleet', await createAccount({ plan }));
    await page.getByText(t(`fleet.${name}.title`)).waitFor();
    await saveScreenshot(page, `fleet-${name}`);
  });
}

test('loading', async ({ page }) => {
  await page.route(`${API_URL}/fleet`, () => {});
  await openApp(page, '/fleet', await createAccount());
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, 'fleet-loading');
});

test('incomplete sync', async ({ page, context, t }) => {
  // The first page announces a second one, which never arrives.
  await page.route(`${API_URL}/sync`, async (route) => {
    if (route.request().postDataJSON()?.epoch !== null) return;
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
  });
  const { admin, driver, vehicleId } = await seedFleet();
  await seedRecords(driver, 'trip', [buildTrip(vehicleId)]);
  await openApp(page, '/', admin);
  await saveAfterPress(page, 'Brandl', 'syncing-home');
  await saveAfterPress(page, t('damages.title'), 'syncing-damages');
  await pressButton(page, t('common.back'));
  await context.setOffline(true);
  await saveAfterPress(page, t('trips.title'), 'syncing-log-offline');
  const file = await captureSharedFile(page, () => pressButton(page, t('fleet.exportPdf')));
  await savePdf(page, 'fleet-log-incomplete', String(file.content));
});

test('load error', async ({ page, t }) => {
  await page.route(`${API_URL}/fleet`, (route) => route.abort());
  await openApp(page, '/fleet', await createAccount());
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await saveScreenshot(page, 'fleet-error');
});

test('empty states', async ({ page, t }) => {
  await openApp(page, '/', await createFleetOwner('business'));
  await page.getByText(t('fleet.noVehicles.admin.title')).waitFor();
  await saveScreenshot(page, 'fleet-garage-empty');
  await pressButton(page, /^Brandl/);
  for (const name of ['trips', 'damages', 'audits'] as const) {
    await saveAfterPress(page, t(`${name}.title`), `${name}-empty`);
    await pressButton(page, t('common.back'));
  }
});

test('lapsed plan and late record', async ({ page, t }) => {
  const fleet = await seedFleet();
  await fleet.unassignVehicle();
  await seedRecords(fleet.driver, 'trip', [buildTrip(fleet.vehicleId)]);
  await openApp(page, '/', await fleet.setPlan('free'));
  await saveAfterPress(page, 'Brandl', 'lapsed');
  await saveAfterPress(page, t('trips.title'), 'late');
  await pressButton(page, new RegExp(`^${t('trips.purposes.private')}`));
  await pressButton(page, t('trips.cancel.action'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('trips.cancel.action') })
    .click();
  await saveScreenshot(page, 'fleet-trip-cancelled');
});
