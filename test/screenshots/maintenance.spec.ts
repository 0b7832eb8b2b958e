import type { MaintenanceTemplate } from '@/lib/api/generated';

import { openSeededVehicle } from '../support/diary-page';
import type { ItemOverrides } from '../support/diary-records';
import {
  expect,
  fillField,
  pickDate,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { saveScreenshot } from '../support/screenshots';

const [vehicle] = SAMPLE_VEHICLES;

const ITEMS: (ItemOverrides & { template: MaintenanceTemplate })[] = [
  { template: 'oil', dueDate: '2027-01-28', dueKm: 86_000, intervalMonths: 12, intervalKm: 15_000 },
  { template: 'brake_fluid', dueDate: '2027-02-19', intervalMonths: 24 },
  { template: 'spark_plugs', dueKm: 85_400 },
  { template: 'tyres', dueDate: '2027-04-10' },
  { template: 'timing_belt', dueDate: '2029-05-01', dueKm: 180_000 },
  {
    template: 'cabin_filter',
    dueKm: 80_000,
    status: 'done',
    completedDate: '2026-10-15',
    completedKm: 80_900,
  },
];

test('workshop visit', async ({ page, t }) => {
  const items = ITEMS.map((item) => ({
    ...item,
    title: t(`maintenance.templates.${item.template}`),
  }));
  await openSeededVehicle(page, 'maintenance', { vehicle, items });
  await expect(page.getByText(t('maintenance.proposed.title'))).toBeVisible();
  await saveScreenshot(page, 'maintenance');

  await pressButton(page, t('maintenance.proposed.book'));
  await pickDate(page, t('diary.form.date'), '2027-01-21');
  await fillField(page, t('maintenance.booking.workshop'), 'Autohaus Muster');
  await saveScreenshot(page, 'maintenance-booking');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('maintenance.booked.title'))).toBeVisible();
  await saveScreenshot(page, 'maintenance-booked');

  await pressButton(page, t('maintenance.booked.finish'));
  await saveScreenshot(page, 'maintenance-completion');
  await pressButton(page, t('maintenance.finish.confirm'));
  await saveScreenshot(page, 'maintenance-finished');
});

test('first item', async ({ page, t }) => {
  await openSeededVehicle(page, 'maintenance', { vehicle });
  await expect(page.getByText(t('maintenance.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'maintenance-empty');

  await pressButton(page, t('maintenance.addItem'));
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'maintenance-form-error');

  await selectOption(page, t('maintenance.templates.timing_belt'));
  await fillField(page, t('maintenance.form.dueKm'), '80000');
  await saveScreenshot(page, 'maintenance-form');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('maintenance.proposed.title'))).toBeVisible();
  await saveScreenshot(page, 'maintenance-overdue');
});

test('done item', async ({ page, t }) => {
  const title = t('maintenance.templates.cabin_filter');
  const items = [{ ...ITEMS.at(-1), title, intervalMonths: 12 }];
  await openSeededVehicle(page, 'maintenance', { vehicle, items });
  await expect(page.getByText(t('maintenance.nothingDue.title'))).toBeVisible();
  await saveScreenshot(page, 'maintenance-all-done');

  await page.getByText(title).click();
  await saveScreenshot(page, 'maintenance-done-item');
  await pressButton(page, t('maintenance.delete.action'));
  await saveScreenshot(page, 'maintenance-delete');
});
