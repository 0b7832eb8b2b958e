import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/lib/dates/calendar-date';

import { openSeededVehicle } from '../support/diary-page';
import { buildFullFillUp, type EntryOverrides } from '../support/diary-records';
import {
  captureSharedFile,
  expect,
  fillField,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { savePdf, saveScreenshot } from '../support/screenshots';

const [vehicle] = SAMPLE_VEHICLES;
const LONG_NOTE = Array.from(
  { length: 70 },
  (_, index) => `${index + 1}. Ölwechsel <5W-30> & Zündkerzen`,
).join('\n');

const FILL_UPS = Array.from({ length: 40 }, (_, index) => {
  const litres = 38.5 + ((index * 7) % 5) * 1.3;
  const date = toCalendarDate(addDays(new Date(2027, 0, 3), -17 * index));
  const fillUp = buildFullFillUp(date, 83_940 - 644 * index, litres);
  return { ...fillUp, amountCents: Math.round(litres * 169.9), note: 'Super E10' };
});

const BILLS: EntryOverrides[] = [
  {
    date: '2027-01-07',
    category: 'service',
    amountCents: 12_000,
    mileageKm: 84_200,
    note: 'Oil change',
  },
  { date: '2026-11-12', category: 'tyres', amountCents: 8900, note: 'Winter tyres fitted' },
  {
    date: '2026-10-15',
    amountCents: 48_640,
    mileageKm: 80_900,
    note: 'Front brakes\nDiscs and pads',
  },
  { date: '2026-05-18', category: 'tax', amountCents: 7600 },
  { date: '2026-04-22', category: 'tyres', amountCents: 27_960, note: 'Summer tyres' },
  {
    date: '2025-12-10',
    category: 'service',
    amountCents: 32_950,
    mileageKm: 69_200,
    note: LONG_NOTE,
  },
];

test('cost history', async ({ page, t }) => {
  await openSeededVehicle(page, 'diary', { vehicle, entries: [...FILL_UPS, ...BILLS] });
  await expect(page.getByText('Oil change')).toBeVisible();
  await saveScreenshot(page, 'diary');

  await pressButton(page, t('diary.history.periods.last12Months'));
  await saveScreenshot(page, 'diary-period');
  await selectOption(page, t('diary.history.periods.allTime'));
  await saveScreenshot(page, 'diary-all-time');

  const repairCategory = page.getByRole('checkbox', { name: t('diary.categories.repair') });
  // A tablet shows the categories beside the chart.
  if (await repairCategory.isHidden()) await pressButton(page, t('diary.history.showCategories'));
  await repairCategory.click();
  await saveScreenshot(page, 'diary-categories');

  await selectTab(page, t('profile.tabs.profile'));
  const file = await captureSharedFile(page, () => pressButton(page, t('diary.pdf.action')));
  await savePdf(page, 'vehicle', file.content.toString());
});

test('first entry', async ({ page, context, t }) => {
  await openSeededVehicle(page, 'diary', { vehicle });
  await expect(page.getByText(t('diary.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'diary-empty');

  await context.setOffline(true);
  await pressButton(page, t('diary.addEntry'));
  await selectOption(page, t('diary.categories.repair'));
  await fillField(page, t('diary.form.amount'), '12,3,4');
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'diary-form-error');

  await selectOption(page, t('diary.categories.fuel'));
  await selectOption(page, t('diary.form.fuelUnits.kwh'));
  await fillField(page, t('diary.form.quantity'), '41,2');
  await fillField(page, t('diary.form.amount'), '24,30');
  await fillField(page, t('diary.form.mileage'), '845000');
  await saveScreenshot(page, 'diary-form');

  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'diary-mileage-warning');
  await pressButton(page, t('diary.mileageWarning.confirm'));
  await saveScreenshot(page, 'diary-offline');

  await page.getByText(t('diary.syncStates.local')).click();
  await pressButton(page, t('diary.delete.action'));
  await saveScreenshot(page, 'diary-delete');
});
