import { catalog } from '@/locales/en/tools/catalog';

import { createAccount } from '../support/dev-api';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { savePdf, saveScreenshot } from '../support/screenshots';
import { seedVehicle } from '../support/seed-records';

const TOOL_IDS = Object.keys(catalog) as (keyof typeof catalog)[];

test('every tool with its starting values', async ({ page, t }) => {
  test.slow();
  await openApp(page, '/tools', await createAccount());
  await expect(page.getByText(t('tools.groups.technical'))).toBeVisible();
  await saveScreenshot(page, 'tools');

  for (const id of TOOL_IDS) {
    await page.getByText(t(`tools.catalog.${id}.description`), { exact: true }).click();
    await page.waitForURL(`/tools/${id}`);
    await saveScreenshot(page, `tools-${id}`);
    await pressButton(page, t('common.back'));
  }
});

test('tool search', async ({ page, t }) => {
  await openApp(page, '/tools', await createAccount());
  await pressButton(page, t('tools.search.label'));
  await fillField(page, t('tools.search.label'), 'vignette');
  await saveScreenshot(page, 'tools-search');
  await fillField(page, t('tools.search.label'), 'xyz');
  await saveScreenshot(page, 'tools-search-empty');
});

test('offence variants', async ({ page, t }) => {
  await openApp(page, '/tools/offences', await createAccount());
  for (const kind of ['distance', 'parking', 'inspection', 'alcohol'] as const) {
    await selectOption(page, t(`tools.offences.kinds.${kind}`));
    await saveScreenshot(page, `tools-offences-${kind}`);
  }
  await fillField(page, t('tools.offences.perMille'), '1,2');
  await saveScreenshot(page, 'tools-offences-crime');
  await fillField(page, t('tools.offences.perMille'), '12');
  await saveScreenshot(page, 'tools-invalid');
});

test('Austrian tolls with a section', async ({ page, t }) => {
  await openApp(page, '/tools/austria-tolls', await createAccount());
  await pickDate(page, t('tools.journey.outbound'), '2027-08-01');
  await pickDate(page, t('tools.journey.return'), '2027-08-15');
  await page.getByRole('checkbox', { name: t('tools.austria.sections.brenner') }).click();
  await saveScreenshot(page, 'tools-austria-brenner');
});

test('Italian tolls by route', async ({ page, t }) => {
  await openApp(page, '/tools/italy-tolls', await createAccount());
  await selectOption(page, t('tools.italy.route.label'));
  await saveScreenshot(page, 'tools-italy-route');
});

test('seasonal tax of an electric car', async ({ page, t }) => {
  await openApp(page, '/tools/vehicle-tax', await createAccount());
  await page.getByRole('button', { name: t('tools.vehicleTax.kind') }).click();
  await saveScreenshot(page, 'tools-vehicle-tax-kinds');
  await page.getByRole('radio', { name: t('tools.vehicleTax.kinds.electric.label') }).click();
  await page.getByRole('switch', { name: t('tools.vehicleTax.season') }).click();
  await saveScreenshot(page, 'tools-vehicle-tax-electric');
});

test('checklist in progress', async ({ page, t }) => {
  const label = t('tools.checklists.items.serviceHistory.label');
  await openApp(page, '/tools/test-drive', await createAccount());
  await fillField(page, t('tools.checklists.car'), 'Golf 1.5 TSI, Autohaus Berger');
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, t('checklist.editNote', { label }));
  await fillField(page, t('checklist.note'), 'Stempel von 2024 fehlt');
  await saveScreenshot(page, 'tools-checklist-note');

  const file = await captureSharedFile(page, () => pressButton(page, t('checklist.exportPdf')));
  await savePdf(page, 'tools-checklist', file.content.toString());

  await pressButton(page, t('checklist.closeNote', { label }));
  for (const index of [3, 4]) await page.getByRole('checkbox').nth(index).click();
  await saveScreenshot(page, 'tools-checklist-section-complete');
  await pressButton(page, t('checklist.reset'));
  await saveScreenshot(page, 'tools-checklist-reset');
});

test('tools with a garage vehicle', async ({ page }) => {
  const credentials = await createAccount();
  await seedVehicle(credentials, {
    ...SAMPLE_VEHICLES[0],
    fuelType: 'petrol',
    engine: '1.4 TSI',
    inspectionDue: '2028-03-31',
  });
  for (const id of ['vehicle-tax', 'inspection-preparation']) {
    await openApp(page, `/tools/${id}`, credentials);
    await page.getByRole('radio', { name: 'Daily' }).click();
    await saveScreenshot(page, `tools-${id}-prefilled`);
  }
});
