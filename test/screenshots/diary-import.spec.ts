import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/i18n/locale';

import { pickCsvFile, selectCsvMenuItem, startPausedImport } from '../support/diary-import';
import { openSeededVehicle } from '../support/diary-page';
import { expect, pressButton, test } from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';

const FILL_UP_LINES = Array.from({ length: 60 }, (_, index) => {
  const date = `14.${(index % 12) + 1}.${2022 + Math.floor(index / 12)}`;
  return `${date};Tanken;${58 + (index % 17)},40;${41_000 + index * 710};4${index % 6},2;Super E10`;
});
const FILE_LINES = [
  'Datum;Kategorie;Betrag;Tacho;Liter;Notiz',
  ...FILL_UP_LINES,
  '03.01.2022;Kaufpreis;14.900,00;40600;;',
  '03.05.2023;Reifen;612,00;52400;;Sommerreifen',
  '31.02.2024;Wartung;289,00;;;Inspektion',
  '20.08.2024;Tanken;79,80 CHF;63100;42;Urlaub',
  '02.01.2025;Versicherung;486,00;;;Haftpflicht',
  '04.12.2026;Reparatur;1.187,40;82700;;Zahnriemen',
  'Summe;;21.430,20;;;',
];

async function openImport(page: Page, t: Translate) {
  await openSeededVehicle(page, 'diary', { vehicle: SAMPLE_VEHICLES[0] });
  await pressButton(page, t('diaryImport.menu.import'));
}

async function saveState(page: Page, visibleText: string, name: string) {
  await expect(page.getByText(visibleText).last()).toBeVisible();
  await saveScreenshot(page, `diary-import-${name}`);
}

test('preview, import and undo', async ({ page, t }) => {
  await openImport(page, t);
  await saveState(page, t('diaryImport.start.heading'), 'start');
  await pickCsvFile(page, t('diaryImport.start.pickFile'), FILE_LINES);
  await saveState(page, t('diaryImport.preview.newestEntries'), 'preview');
  await pressButton(page, t('diaryImport.preview.confirm', { count: 64 }));
  await saveState(page, t('diaryImport.done.undoHint'), 'done');
  await pressButton(page, t('diaryImport.done.openDiary'));
  await saveState(page, 'Zahnriemen', 'diary');
  await pressButton(page, t('diaryImport.menu.button'));
  await saveState(page, t('diaryImport.menu.title'), 'menu');
  await pressButton(page, t('common.close'));
  await selectCsvMenuItem(page, t('diaryImport.menu.import'));
  await saveState(page, t('diaryImport.undo.earlierImports'), 'earlier');
  await pressButton(page, t('diaryImport.undo.action'));
  await saveState(page, t('diaryImport.undo.question'), 'undo');
  await pressButton(page, t('common.cancel'));
  await pickCsvFile(page, t('diaryImport.start.pickFile'), FILE_LINES);
  await saveState(page, t('diaryImport.preview.nothingNew'), 'nothing-new');
});

test('questions', async ({ page, t }) => {
  await openImport(page, t);
  const lines = ['Vehicle,Date,Amount', 'Golf,03/04/2026,1.200', 'Octavia,05/06/2026,80'];
  await pickCsvFile(page, t('diaryImport.start.pickFile'), lines);
  await saveState(page, 'Octavia', 'vehicle');
  await pressButton(page, 'Golf');
  await saveState(page, '03/04/2026', 'date-order');
  await page.getByText(t('diaryImport.settings.dateOrders.day_first')).click();
  await saveState(page, '1.200', 'decimal-separator');
});

test('failures and loading', async ({ page, t }) => {
  await openImport(page, t);
  await pickCsvFile(page, t('diaryImport.start.pickFile'), ['Name;Telefon']);
  await saveState(page, t('errors.import_header_not_found'), 'no-header');
  await pickCsvFile(page, t('diaryImport.pickOtherFile'), ['Datum;Betrag']);
  await saveState(page, t('diaryImport.preview.noEntries'), 'no-entries');
  await page.route('**/diary-imports/preview', (route) => route.abort());
  await pickCsvFile(page, t('diaryImport.pickOtherFile'), FILE_LINES);
  await saveState(page, t('errors.network'), 'offline');
  await page.route('**/diary-imports/preview', () => {});
  await pressButton(page, t('common.retry'));
  await saveScreenshot(page, 'diary-import-loading');
});

test('progress', async ({ page, t }) => {
  const lines = Array.from({ length: 5000 }, (_, index) => {
    const yearIndex = index % 25;
    return `1.6.${2002 + yearIndex};${8 + ((yearIndex * 3) % 7)},40;Tanken`;
  });
  await openImport(page, t);
  await pickCsvFile(page, t('diaryImport.start.pickFile'), ['Datum;Betrag;Art', ...lines]);
  await startPausedImport(page, t('diaryImport.preview.confirm', { count: lines.length }));
  await saveState(page, t('diaryImport.progress.title'), 'progress');
});
