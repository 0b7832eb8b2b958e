import type { Page } from '@playwright/test';

import { openSeededVehicle } from '../support/diary-page';
import { buildFullFillUp } from '../support/diary-records';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/playwright';
import { pullRecords } from '../support/seed-records';

function getRow(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Returns a page that shows the exported document. */
async function exportPdf(page: Page) {
  await selectTab(page, 'Profile');
  const file = await captureSharedFile(page, () => pressButton(page, 'Export PDF'));
  const documentPage = await page.context().newPage();
  await documentPage.setContent(file.content.toString());
  return documentPage;
}

test('an entry added offline appears in the cost history and syncs after reconnecting', async ({
  page,
  context,
}) => {
  const { credentials } = await openSeededVehicle(page, 'diary');
  await context.setOffline(true);

  await pressButton(page, 'Add entry');
  await selectOption(page, 'Service');
  await fillField(page, 'Amount', '120');
  await pressButton(page, 'Save');

  await expect(getFigure(page, 'Total: €120.00')).toBeVisible();
  await expect(getRow(page, '€120.00')).toContainText('Not synced');
  await context.setOffline(false);
  await expect(getRow(page, '€120.00')).not.toContainText('Not synced');
  expect(await pullRecords(credentials, 'diaryEntry')).toMatchObject([{ amountCents: 12_000 }]);
});

test('the PDF lists three entries and their total', async ({ page }) => {
  await openSeededVehicle(page, 'profile', {
    entries: [
      { note: 'Clutch', amountCents: 102_015 },
      { note: 'Wipers', amountCents: 3899 },
      { note: 'Super E10', amountCents: 6000, category: 'fuel' },
    ],
  });

  const pdf = await exportPdf(page);

  await expect(pdf.getByRole('row', { name: '15 Jun 2025' })).toHaveCount(3);
  await expect(pdf.getByRole('row', { name: 'Repair €1,059.14' })).toBeVisible();
  await expect(pdf.getByRole('row', { name: 'Total €1,119.14' })).toBeVisible();
});

test('the PDF prints 60 entries and every line of a long note', async ({ page }) => {
  const note = Array(15).fill('Ölwechsel <5W-30> & Zündkerzen').join('\n');
  await openSeededVehicle(page, 'profile', { entries: [{ note }, ...Array(59).fill({})] });

  const pdf = await exportPdf(page);

  await expect(pdf.getByRole('row', { name: '15 Jun 2025' })).toHaveCount(60);
  expect(await pdf.getByRole('cell', { name: 'Ölwechsel' }).innerText()).toBe(note);
  await expect(pdf.getByRole('row', { name: 'Total €6,000.00', exact: true })).toBeVisible();
});

test('a repair for €0 is saved and listed in the PDF', async ({ page }) => {
  await openSeededVehicle(page, 'diary');
  await pressButton(page, 'Add entry');
  await selectOption(page, 'Repair');
  await fillField(page, 'Amount', '0,00');
  await fillField(page, 'Note', 'Rückrufaktion');
  await pressButton(page, 'Save');

  const pdf = await exportPdf(page);

  await expect(pdf.getByRole('row', { name: 'Rückrufaktion €0.00' })).toBeVisible();
});

test.describe('a mileage typo', () => {
  test.beforeEach(async ({ page }) => {
    await openSeededVehicle(page, 'diary', { items: [{ dueKm: 90_000 }] });
    await pressButton(page, 'Add entry');
    await fillField(page, 'Amount', '65');
    await fillField(page, 'Mileage', '845.000');
    await pressButton(page, 'Save');
  });

  async function saveAndCorrectTypo(page: Page) {
    await pressButton(page, 'Save anyway');
    await getRow(page, '845,000 km').click();
    await fillField(page, 'Mileage', '84.500');
    await pressButton(page, 'Save');
  }

  test('requires a confirmation', async ({ page }) => {
    await expect(page.getByRole('dialog')).toContainText('Is 845,000 km correct?');
  });

  test('no longer counts after its correction', async ({ page }) => {
    await saveAndCorrectTypo(page);
    await selectTab(page, 'Maintenance');

    await expect(getRow(page, 'Oil change')).toContainText('In 5,500 km');
  });

  test('leaves the original mileage after its entry is deleted', async ({ page }) => {
    await saveAndCorrectTypo(page);

    await getRow(page, '84,500 km').click();
    await pressButton(page, 'Delete entry');
    await pressButton(page, 'Delete');
    await selectTab(page, 'Maintenance');

    await expect(getRow(page, 'Oil change')).toContainText('In 6,000 km');
  });
});

test('a fill-up without mileage shows no mileage', async ({ page }) => {
  await openSeededVehicle(page, 'diary', { entries: [{ category: 'fuel', amountCents: 6500 }] });

  await expect(getRow(page, '€65.00')).toHaveAccessibleName('Fuel 15 Jun €65.00');
});

test('quantity and unit price give the amount and the consumption', async ({ page }) => {
  await openSeededVehicle(page, 'diary', { entries: [buildFullFillUp('2027-01-02', 84_000, 45)] });

  await pressButton(page, 'Add entry');
  await fillField(page, 'Quantity', '30');
  await fillField(page, 'Unit price', '1,799');
  await fillField(page, 'Mileage', '84500');
  await pressButton(page, 'Save');

  await expect(getRow(page, '€53.97')).toContainText('6.0 l/100 km');
});

test('litres and kWh share the total but not the consumption', async ({ page }) => {
  await openSeededVehicle(page, 'diary', {
    entries: [
      buildFullFillUp('2026-01-20', 20_000, 40),
      { ...buildFullFillUp('2026-01-20', 20_000, 10), fuelUnit: 'kwh' },
      { ...buildFullFillUp('2026-02-05', 20_500, 30), amountCents: 5400 },
      { ...buildFullFillUp('2026-02-05', 20_500, 12), amountCents: 600, fuelUnit: 'kwh' },
    ],
  });

  await expect(getFigure(page, 'Total: €60.00')).toBeVisible();
  await expect(getFigure(page, '6.0 l per 100 km')).toBeVisible();
  await expect(getFigure(page, '2.4 kWh per 100 km')).toBeVisible();
});

test('fixed costs count toward the categories and the cost per km', async ({ page }) => {
  await openSeededVehicle(page, 'diary', {
    entries: [
      { category: 'insurance', amountCents: 48_000 },
      { category: 'tax', amountCents: 12_000 },
      { category: 'repair', amountCents: 30_000, mileageKm: 93_000 },
    ],
  });

  await pressButton(page, 'Categories');

  await expect(page.getByRole('checkbox')).toHaveText([
    /Insurance.*€480.00/,
    /Repair.*€300.00/,
    /Tax.*€120.00/,
  ]);
  await expect(getFigure(page, 'Total: €900.00')).toBeVisible();
  await expect(getFigure(page, '€0.10 per km')).toBeVisible();
});

test('the period filter limits the total and the entries', async ({ page }) => {
  await openSeededVehicle(page, 'diary', {
    entries: [
      { date: '2025-12-31', amountCents: 4000, note: 'Wipers' },
      { date: '2026-06-01', amountCents: 90_000, note: 'Clutch' },
    ],
  });

  await pressButton(page, 'Last 12 months');
  await selectOption(page, '2025');

  await expect(getFigure(page, 'Total: €40.00')).toBeVisible();
  await expect(getRow(page, /Wipers|Clutch/)).toHaveText([/Wipers/]);
});

test('the form defaults to the local date just after midnight', async ({ page }) => {
  const { credentials } = await openSeededVehicle(page, 'diary', {
    now: '2027-01-01T00:30:00+01:00',
  });

  await pressButton(page, 'Add entry');
  await fillField(page, 'Amount', '65');
  await pressButton(page, 'Save');

  await expect
    .poll(() => pullRecords(credentials, 'diaryEntry'))
    .toMatchObject([{ date: '2027-01-01' }]);
});

test('a date saved in New York is the same date in Berlin', async ({ page, browser }) => {
  const newYorkPage = await browser.newPage({ timezoneId: 'America/New_York' });
  const { credentials, path } = await openSeededVehicle(newYorkPage, 'diary');
  await pressButton(newYorkPage, 'Add entry');
  await fillField(newYorkPage, 'Amount', '65');
  await pickDate(newYorkPage, 'Date', '2027-03-01');
  await pressButton(newYorkPage, 'Save');
  await expect.poll(() => pullRecords(credentials, 'diaryEntry')).toHaveLength(1);

  await openApp(page, path, credentials);

  for (const devicePage of [newYorkPage, page]) {
    await expect(devicePage.getByRole('heading', { name: 'March 2027 €65.00' })).toBeVisible();
    await expect(getRow(devicePage, 'Fuel 1 Mar')).toBeVisible();
  }
  await newYorkPage.close();
});
