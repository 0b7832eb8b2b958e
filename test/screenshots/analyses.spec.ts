import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { analyzePhoto, overrideAiReply, startPaidAnalysis } from '../support/analyses';
import { configureStandIn, createAccount } from '../support/dev-api';
import { buildMaintenanceItem } from '../support/diary-records';
import { choosePhotos, denyCamera } from '../support/photos';
import { captureSharedFile, expect, openApp, pressButton, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { savePdf, saveScreenshot } from '../support/screenshots';
import { seedRecords, seedVehicle } from '../support/seed-records';

const INVOICE_PHOTO_PATH = 'test/support/sample-invoice.svg';

const OIL_PRESSURE_LIGHT = {
  name: 'Öldruck',
  symbol: 'oil_pressure',
  color: 'red',
  urgency: 'information',
  meaning: '',
  causes: [],
  nextSteps: [],
};

const UNRATED_LINE = {
  type: 'other',
  isFuel: false,
  quantity: 1,
  unit: 'piece',
  unitPriceCents: null,
  marketMinEuros: null,
  marketMaxEuros: null,
};
const FUEL_LINE = { ...UNRATED_LINE, isFuel: true, quantity: 41.2, unit: 'litre' };
const FUEL_RECEIPT = {
  title: 'Super E10',
  issuer: 'Tankstelle am Ring',
  category: 'fuel',
  linePricesIncludeVat: true,
  lines: [
    { ...FUEL_LINE, description: 'Super E10', totalCents: 7000 },
    { ...UNRATED_LINE, description: 'Cappuccino', totalCents: 290 },
  ],
  netCents: 6126,
  vatCents: 1164,
  totalCents: 7290,
  questions: [],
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

async function saveHolidayView(page: Page, label: string, name: string) {
  const viewOption = page.getByRole('radio', { name: label });
  // A tablet shows all views at once, and has no control for them.
  if (await viewOption.isHidden()) return;
  await viewOption.click();
  await saveScreenshot(page, name);
}

test('states of an analysis', async ({ page, context, t }) => {
  await openWithGarage(page, '/invoice-check');
  await saveWhenVisible(page, t('research.otherVehicle'), 'invoice-input');
  await choosePhotos(page, t('photoInput.sources.gallery'), [INVOICE_PHOTO_PATH]);
  await context.setOffline(true);
  await saveWhenVisible(page, t('research.offline'), 'analysis-offline');
  await context.setOffline(false);

  await choosePhotos(page, t('photoInput.sources.gallery'), [INVOICE_PHOTO_PATH]);
  await configureStandIn('ai', { failureStatusCode: 500, delaySeconds: 3 });
  await pressButton(page, t('research.paidAction', { action: t('invoice.submit') }));
  await saveScreenshot(page, 'analysis-confirmation');
  await pressButton(page, t('research.confirmation.confirm'));
  await saveWhenVisible(page, t('research.leave'), 'analysis-progress');
  await saveWhenVisible(page, t('research.creditRefunded'), 'analysis-failure');

  await page.goto('/research');
  await pressButton(page, new RegExp(t('research.refunded')));
  await saveWhenVisible(page, t('research.failedTitle'), 'research-failed');
  await pressButton(page, t('research.deletion.action'));
  await saveScreenshot(page, 'research-deletion');
});

test('invoice check', async ({ page, t }) => {
  await openWithGarage(page, '/invoice-check');
  await page.getByRole('radio', { name: t('research.otherVehicle') }).click();
  await analyzePhoto(page, t('invoice.submit'), t);
  await saveResult(page, 'invoice-result');
  await pressButton(page, t('invoice.addToDiary'));
  await saveWhenVisible(page, t('research.chooseVehicle'), 'analysis-vehicle-choice');
});

test('invoice with a wrong sum', async ({ page, t }) => {
  await overrideAiReply('invoice', { totalCents: 63_033 });
  await openWithGarage(page, '/invoice-check');
  await analyzePhoto(page, t('invoice.submit'), t);
  await saveWhenVisible(page, 'PDF', 'invoice-wrong-sum');
});

test('fuel receipt', async ({ page, t }) => {
  await overrideAiReply('invoice', FUEL_RECEIPT);
  await openWithGarage(page, '/diary/new');
  await pressButton(page, t('research.paidAction', { action: t('invoice.receipt.scan') }));
  await saveScreenshot(page, 'receipt-scan');
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await pressButton(page, t('invoice.receipt.submit'));
  await pressButton(page, t('research.confirmation.confirm'));
  await saveWhenVisible(page, t('invoice.receipt.filled'), 'receipt-scan-filled');

  await page.goto('/research');
  await pressButton(page, /Super E10/);
  await saveResult(page, 'receipt-result');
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

test('scan of a registration document', async ({ page, t }) => {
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

test('scan of a car at the vehicle limit', async ({ page, t }) => {
  const credentials = await createAccount();
  for (const vehicle of SAMPLE_VEHICLES.slice(0, 3)) await seedVehicle(credentials, vehicle);
  await overrideAiReply('vehicle_scan', { source: 'car', engine: null, powerKw: null });
  await openApp(page, '/vehicle-scan', credentials);
  await saveWhenVisible(page, t('garage.limit.title'), 'scan-limit');
  await analyzePhoto(page, t('vehicleScan.submit'), t);
  await saveWhenVisible(page, 'PDF', 'scan-result-car');
});

test('common issues reused by a holiday check', async ({ page, t }) => {
  const vehicleId = await openWithGarage(page, '/common-issues');
  await saveWhenVisible(page, t('research.outline.weakPoints'), 'common-issues-input');
  await startPaidAnalysis(page, t('commonIssues.submit'), t);
  await saveResult(page, 'common-issues-result');

  await page.goto(`/holiday-check?vehicleId=${vehicleId}`);
  await pressButton(page, t('holidayCheck.submit'));
  await saveScreenshot(page, 'holiday-confirmation');
  await pressButton(page, t('research.confirmation.confirmFree'));
  await saveResult(page, 'holiday-result');
  await saveHolidayView(page, t('holidayCheck.views.issues'), 'holiday-issues');
  await saveHolidayView(page, t('holidayCheck.views.checklist'), 'holiday-checklist');
  await page.goto(`/vehicles/${vehicleId}?tab=research`);
  await saveWhenVisible(page, t('research.today'), 'vehicle-research');
});

test('holiday check with failing parts', async ({ page, context, t }) => {
  await openWithGarage(page, '/holiday-check');
  await saveWhenVisible(page, t('holidayCheck.heading'), 'holiday-input');
  await context.setOffline(true);
  await saveWhenVisible(page, t('research.offline'), 'holiday-offline');
  await context.setOffline(false);
  for (const name of ['ai', 'kba', 'nhtsa']) {
    await configureStandIn(name, { failureStatusCode: 500 });
  }
  await startPaidAnalysis(page, t('holidayCheck.submit'), t);
  await saveWhenVisible(page, t('holidayCheck.recallsNotChecked'), 'holiday-partial');
  await saveHolidayView(page, t('holidayCheck.views.issues'), 'holiday-ai-failure');
});

test('holiday check with nothing open', async ({ page, t }) => {
  const credentials = await createAccount({ balance: 0 });
  const vehicleId = await seedVehicle(credentials, SAMPLE_VEHICLES[1]);
  const repairs = ['000001', '000002'].map((campaignId) => ({ vehicleId, campaignId }));
  await seedRecords(credentials, 'recallRepair', repairs);
  await openApp(page, `/holiday-check?vehicleId=${vehicleId}`, credentials);
  await pressButton(page, t('holidayCheck.submit'));
  await pressButton(page, t('research.confirmation.confirmFree'));
  await saveWhenVisible(page, t('holidayCheck.verdict.ready'), 'holiday-ready');
});

test('result that does not exist', async ({ page, t }) => {
  await openApp(page, `/research/${randomUUID()}`, await createAccount());
  await saveWhenVisible(page, t('errors.not_found'), 'research-missing');
});

test('Research hub before the first sync', async ({ page }) => {
  await page.route('**/sync', () => {});
  await openApp(page, '/research', await createAccount());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'research-loading');
});

test('empty Research hub', async ({ page, t }) => {
  await openApp(page, '/research', await createAccount());
  await saveWhenVisible(page, t('research.noResults'), 'research-empty');
});

test('Research hub with results', async ({ page, t }) => {
  await openApp(page, '/research', await createAccount({ email: 'owner@example.com' }));
  await saveWhenVisible(page, 'Front brakes', 'research-recent');
});
