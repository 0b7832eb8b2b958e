import type { Page } from '@playwright/test';

import { analyzePhoto, overrideAiReply, startPaidAnalysis } from '../support/analyses';
import { configureStandIn, createAccount } from '../support/dev-api';
import { buildMaintenanceItem } from '../support/diary-records';
import { choosePhotos, denyCamera } from '../support/photos';
import { captureSharedFile, expect, openApp, pressButton, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { savePdf, saveScreenshot } from '../support/screenshots';
import { seedRecords, seedVehicle } from '../support/seed-records';

const OIL_PRESSURE_LIGHT = {
  name: 'Öldruck',
  symbol: 'oil_pressure',
  color: 'red',
  urgency: 'information',
  meaning: '',
  causes: [],
  nextSteps: [],
};

async function openWithGarage(page: Page, path: string) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
  await seedVehicle(credentials, SAMPLE_VEHICLES[1]);
  const item = buildMaintenanceItem(vehicleId, { dueDate: null, dueKm: 85_000 });
  await seedRecords(credentials, 'maintenanceItem', [item]);
  await openApp(page, `${path}?vehicleId=${vehicleId}`, credentials);
  return vehicleId;
}

async function saveWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, name);
}

async function saveResult(page: Page, name: string) {
  await saveWhenVisible(page, 'PDF', name);
  const file = await captureSharedFile(page, () => pressButton(page, 'PDF'));
  await savePdf(page, name, file.content.toString());
}

test('invoice check and the shared states', async ({ page, context, t }) => {
  await openWithGarage(page, '/invoice-check');
  await saveWhenVisible(page, t('research.otherVehicle'), 'invoice-input');
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await context.setOffline(true);
  await saveWhenVisible(page, t('research.offline'), 'analysis-offline');
  await context.setOffline(false);

  await configureStandIn('ai', { failureStatusCode: 500, delaySeconds: 3 });
  await pressButton(page, t('research.paidAction', { action: t('invoice.submit') }));
  await saveScreenshot(page, 'analysis-confirmation');
  await pressButton(page, t('research.confirmation.confirm'));
  await saveWhenVisible(page, t('research.leave'), 'analysis-progress');
  await saveWhenVisible(page, t('research.creditRefunded'), 'analysis-failure');

  await configureStandIn('ai', {});
  await startPaidAnalysis(page, t('invoice.submit'), t);
  await saveResult(page, 'invoice-result');
  await pressButton(page, t('invoice.addToDiary'));
  await saveScreenshot(page, 'analysis-vehicle-choice');
});

test('receipt scan', async ({ page, t }) => {
  await openWithGarage(page, '/diary/new');
  await pressButton(page, t('research.paidAction', { action: t('invoice.receipt.scan') }));
  await saveScreenshot(page, 'receipt-scan');
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await pressButton(page, t('invoice.receipt.submit'));
  await pressButton(page, t('research.confirmation.confirm'));
  await saveWhenVisible(page, t('invoice.receipt.filled'), 'receipt-scan-filled');
});

test('warning light', async ({ page, t }) => {
  await openWithGarage(page, '/warning-light');
  await saveWhenVisible(page, t('research.otherVehicle'), 'warning-light-input');
  await analyzePhoto(page, t('warningLight.submit'), t);
  await saveResult(page, 'warning-light-result');

  await overrideAiReply('warning_light', { lights: [OIL_PRESSURE_LIGHT] });
  await page.goto('/warning-light');
  await analyzePhoto(page, t('warningLight.submit'), t);
  await saveWhenVisible(page, 'PDF', 'warning-light-stop');
});

test('vehicle scan', async ({ page, t }) => {
  await openApp(page, '/vehicle-scan', await createAccount());
  await denyCamera(page);
  await pressButton(page, t('photoInput.sources.camera'));
  await saveWhenVisible(page, t('photoInput.denied.title'), 'scan-camera-denied');
  await analyzePhoto(page, t('vehicleScan.submit'), t);
  await saveResult(page, 'scan-result');
  await pressButton(page, new RegExp(t('research.kinds.common_issues')));
  await saveWhenVisible(page, t('commonIssues.heading'), 'common-issues-form');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('vehicleScan.addToGarage'));
  await saveWhenVisible(page, t('vehicleForm.storeRegistration'), 'scan-form');
});

test('vehicle scan at the vehicle limit', async ({ page, t }) => {
  const credentials = await createAccount();
  for (const vehicle of SAMPLE_VEHICLES.slice(0, 3)) await seedVehicle(credentials, vehicle);
  await openApp(page, '/vehicle-scan', credentials);
  await saveWhenVisible(page, t('garage.limit.title'), 'scan-limit');
});

test('common issues and holiday check', async ({ page, t }) => {
  const vehicleId = await openWithGarage(page, '/common-issues');
  await saveWhenVisible(page, t('research.outline.weakPoints'), 'common-issues-input');
  await startPaidAnalysis(page, t('commonIssues.submit'), t);
  await saveResult(page, 'common-issues-result');

  await page.goto(`/holiday-check?vehicleId=${vehicleId}`);
  await pressButton(page, t('holidayCheck.submit'));
  await saveScreenshot(page, 'holiday-confirmation');
  await pressButton(page, t('research.confirmation.confirmFree'));
  await saveResult(page, 'holiday-result');
  // A tablet shows all views at once, and has no control for them.
  for (const [index, viewOption] of (await page.getByRole('radio').all()).slice(1).entries()) {
    await viewOption.click();
    await saveScreenshot(page, `holiday-result-${index + 2}`);
  }
  await page.goto(`/vehicles/${vehicleId}?tab=research`);
  await saveWhenVisible(page, t('research.today'), 'vehicle-research');
});

test('holiday check with failing parts', async ({ page, context, t }) => {
  await openWithGarage(page, '/holiday-check');
  await saveWhenVisible(page, t('holidayCheck.heading'), 'holiday-input');
  await context.setOffline(true);
  await saveWhenVisible(page, t('research.offline'), 'holiday-offline');
  await context.setOffline(false);
  for (const name of ['ai', 'kba', 'nhtsa'])
    await configureStandIn(name, { failureStatusCode: 500 });
  await startPaidAnalysis(page, t('holidayCheck.submit'), t);
  await saveWhenVisible(page, t('holidayCheck.recallsNotChecked'), 'holiday-partial');
});

test('empty Research hub', async ({ page, t }) => {
  await openApp(page, '/research', await createAccount());
  await saveWhenVisible(page, t('research.noResults'), 'research-empty');
});

test('Research hub with results', async ({ page, t }) => {
  await openApp(page, '/research', await createAccount({ email: 'owner@example.com' }));
  await saveWhenVisible(page, 'Front brakes', 'research-recent');
});
