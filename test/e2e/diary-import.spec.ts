import type { Page } from '@playwright/test';

import type { DiaryEntryRecord } from '@/lib/api/generated';

import { pickCsvFile, selectCsvMenuItem, startPausedImport } from '../support/diary-import';
import { openSeededVehicle } from '../support/diary-page';
import { buildDiaryEntry, buildFullFillUp, type EntryOverrides } from '../support/diary-records';
import {
  captureSharedFile,
  expect,
  fillField,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { pullRecords, seedVehicle } from '../support/seed-records';

const FILE_LINES = [
  'Datum;Kategorie;Betrag;Notiz',
  '15.01.2026;Reparatur;1.187,40;Zahnriemen',
  '31.02.2026;Reifen;80,00;Einlagerung',
  '20.03.2026;Wartung;120,00;Ölwechsel',
];
const LARGE_FILE_LINES = ['Datum;Betrag', ...Array<string>(5000).fill('15.01.2026;10,00')];

async function openPreview(page: Page, lines: string[]) {
  const account = await openSeededVehicle(page, 'diary');
  await pressButton(page, 'Import history');
  await pickCsvFile(page, 'Choose CSV file', lines);
  return account;
}

async function importFile(page: Page) {
  const account = await openPreview(page, FILE_LINES);
  await pressButton(page, 'Import 2 entries');
  await page.getByRole('heading', { name: '2 entries imported' }).waitFor();
  return account;
}

async function undoImport(page: Page) {
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove 2 entries');
}

test('the preview summarizes the readable rows', async ({ page }) => {
  await openPreview(page, FILE_LINES);

  await expect(page.getByRole('heading', { name: '2 new entries' })).toBeVisible();
  await expect(page.getByLabel('Total: €1,307.40')).toBeVisible();
  await expect(page.getByText('15 Jan 2026 – 20 Mar 2026')).toBeVisible();
  await expect(page.getByText('euros are assumed')).toBeVisible();
});

test('the preview names the row, column and value of an unreadable row', async ({ page }) => {
  await openPreview(page, FILE_LINES);

  await expect(page.getByText('Row 3 · Datum')).toBeVisible();
  await expect(page.getByText('31.02.2026')).toBeVisible();
});

test('a row in francs is reported and not added to the total', async ({ page }) => {
  await openPreview(page, ['Datum;Kosten;Währung', '20.08.2026;79,80;CHF', '05.08.2026;88,35;EUR']);

  await expect(page.getByText('79,80 CHF')).toBeVisible();
  await expect(page.getByLabel('Total: €88.35')).toBeVisible();
});

test('an ambiguous date order is asked for', async ({ page }) => {
  await openPreview(page, ['Date,Amount', '03/04/2026,10.00', '05/06/2026,20.00']);

  await page.getByRole('button', { name: 'Month first 4 March 2026' }).click();

  await expect(page.getByText('4 Mar 2026 – 6 May 2026')).toBeVisible();
});

test('a mileage without a unit can be read as miles', async ({ page }) => {
  await openPreview(page, ['Date,Amount,Odometer', '2026-03-04,10.00,1000']);

  await page.getByRole('button', { name: 'Unit of the mileage' }).click();
  await selectOption(page, 'Miles');

  await expect(page.getByText('1,609 km')).toBeVisible();
});

test('a file over 10 MB is refused', async ({ page }) => {
  await openPreview(page, ['x'.repeat(10 * 1024 * 1024 + 1)]);

  await expect(page.getByText('The limit is 10 MB')).toBeVisible();
});

test('imported entries appear in the diary and sync', async ({ page }) => {
  const { credentials } = await importFile(page);

  await pressButton(page, 'Show diary');

  await expect(page.getByLabel('Total: €1,307.40')).toBeVisible();
  await expect.poll(() => pullRecords(credentials, 'diaryEntry')).toHaveLength(2);
});

test('importing the same file twice adds nothing', async ({ page }) => {
  await importFile(page);
  await pressButton(page, 'Show diary');

  await selectCsvMenuItem(page, 'Import history');
  await pickCsvFile(page, 'Choose CSV file', FILE_LINES);

  await expect(page.getByRole('heading', { name: 'Nothing new' })).toBeVisible();
});

test('a file can be imported again after an undo', async ({ page }) => {
  const { credentials } = await importFile(page);
  await expect.poll(() => pullRecords(credentials, 'diaryEntry')).toHaveLength(2);
  await undoImport(page);
  await expect.poll(() => pullRecords(credentials, 'diaryEntry')).toHaveLength(0);

  await pickCsvFile(page, 'Choose CSV file', FILE_LINES);
  await pressButton(page, 'Import 2 entries');

  await expect.poll(() => pullRecords(credentials, 'diaryEntry')).toHaveLength(2);
});

test('an import of 5,000 rows can be undone after a visit to the diary', async ({ page }) => {
  await openPreview(page, LARGE_FILE_LINES);
  await pressButton(page, 'Import 5,000 entries');
  await pressButton(page, 'Show diary');
  await selectCsvMenuItem(page, 'Import history');

  await pressButton(page, 'Undo import');
  await pressButton(page, 'Remove 5,000 entries');

  await expect(page.getByText('Import undone')).toBeVisible();
});

test('a cancelled import leaves the diary empty', async ({ page }) => {
  await openPreview(page, LARGE_FILE_LINES);
  await startPausedImport(page, 'Import 5,000 entries');

  await pressButton(page, 'Cancel');
  await page.clock.resume();
  await pressButton(page, 'Back');

  await expect(page.getByText('What does your car really cost?')).toBeVisible();
});

test('undoing an import from another device keeps the other entries', async ({ page }) => {
  const importedEntry = { importId: crypto.randomUUID(), importFileName: 'fuelio.csv' };
  const entries = [importedEntry, importedEntry, { amountCents: 4200 }];
  await openSeededVehicle(page, 'diary', { entries });
  await selectCsvMenuItem(page, 'Import history');

  await undoImport(page);
  await page.getByText('Import undone').waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByLabel('Total: €42.00')).toBeVisible();
});

test('the export includes an entry that was added offline', async ({ page }) => {
  await openSeededVehicle(page, 'diary');
  await page.context().setOffline(true);
  await pressButton(page, 'Add entry');
  await fillField(page, 'Amount', '120');
  await pressButton(page, 'Save');

  const file = await captureSharedFile(page, () => selectCsvMenuItem(page, 'Export as CSV'));

  expect(file.content.toString()).toContain('09.01.2027;Fuel;120,00;');
});

const EXPORTED_ENTRIES: EntryOverrides[] = [
  { ...buildFullFillUp('2026-01-02', 80_000, 41.235), isPreviousFillUpMissed: true },
  { category: 'fuel', date: '2026-02-03', fuelUnit: 'kwh', fuelQuantity: 55 },
  { category: 'fuel', date: '2026-03-04', fuelQuantity: 10, note: 'AdBlue' },
  { category: 'insurance', date: '2026-04-05', amountCents: -4210, note: '=1+1' },
  { category: 'inspection', date: '2026-05-06', mileageKm: 0, note: '\'-Mängel; 17"\nZeile 2' },
  { category: 'service', date: '2026-06-07', note: 'Summe' },
  { category: 'repair', date: '2026-07-08' },
  { category: 'tyres', date: '2026-08-09' },
  { category: 'tax', date: '2026-09-10' },
  { category: 'other', date: '2026-10-11', note: 'Reifen' },
];

for (const locale of ['en-GB', 'de-DE']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('an export imports into another vehicle without loss', async ({ page, t }) => {
      const { credentials } = await openSeededVehicle(page, 'diary', { entries: EXPORTED_ENTRIES });
      const file = await captureSharedFile(page, () =>
        selectCsvMenuItem(page, t('diaryImport.menu.export')),
      );
      const vehicleId = await seedVehicle(credentials);
      const pullImportedEntries = async (): Promise<DiaryEntryRecord[]> =>
        (await pullRecords(credentials, 'diaryEntry'))
          .filter((entry) => entry.vehicleId === vehicleId)
          .sort((a, b) => a.date.localeCompare(b.date));

      await page.goto(`/vehicles/${vehicleId}/import`);
      await pickCsvFile(page, t('diaryImport.start.pickFile'), [file.content.toString()]);
      await pressButton(page, t('diaryImport.preview.confirm', { count: 10 }));

      const emptyValues = { mileageKm: null, fuelUnit: null, fuelQuantity: null };
      await expect
        .poll(pullImportedEntries)
        .toMatchObject(
          EXPORTED_ENTRIES.map((entry) => buildDiaryEntry(vehicleId, { ...emptyValues, ...entry })),
        );
    });
  });
}
