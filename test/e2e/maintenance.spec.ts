import type { Page } from '@playwright/test';

import { openSeededVehicle } from '../support/diary-page';
import {
  expect,
  fillField,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/playwright';

function getVisit(page: Page, name: 'Proposed visit' | 'Booked visit') {
  return page.getByRole('region', { name });
}

test('two items due 10 days apart form one proposed visit', async ({ page }) => {
  await openSeededVehicle(page, 'profile', {
    items: [
      { title: 'Oil change', dueDate: '2027-03-01' },
      { title: 'Brake fluid', dueDate: '2027-03-11' },
      { title: 'Timing belt', dueDate: '2028-03-01' },
    ],
  });

  await selectTab(page, 'Maintenance');

  await expect(getVisit(page, 'Proposed visit')).toHaveText([/Oil change.*Brake fluid/]);
  await expect(getVisit(page, 'Proposed visit')).not.toContainText('Timing belt');
  await expect(page.getByRole('button', { name: 'Timing belt' })).toBeVisible();
});

test('a template adds an item offline', async ({ page, context }) => {
  await openSeededVehicle(page, 'maintenance');
  await context.setOffline(true);

  await pressButton(page, 'Add item');
  await selectOption(page, 'Oil change');
  await pressButton(page, 'Save');

  await expect(getVisit(page, 'Proposed visit')).toContainText('9 Jan 2028 or 99,000 km');
});

test('booking turns the proposed visit into a booked one', async ({ page }) => {
  await openSeededVehicle(page, 'maintenance', { items: [{ dueDate: '2027-03-01' }] });

  await pressButton(page, 'Book visit');
  await pickDate(page, 'Date', '2027-02-22');
  await fillField(page, 'Workshop', 'Auto Huber');
  await pressButton(page, 'Save');

  await expect(getVisit(page, 'Booked visit')).toHaveText(/22 Feb 2027.*Auto Huber.*Oil change/);
  await expect(getVisit(page, 'Proposed visit')).toBeHidden();
});

test('finishing a visit offers a prefilled diary entry', async ({ page }) => {
  await openSeededVehicle(page, 'maintenance', {
    items: [{ title: 'Oil & filter, 100%', dueKm: 85_000 }],
  });
  await pressButton(page, 'Already done');
  await pressButton(page, 'Mark as done');

  await pressButton(page, 'Add to diary');
  await fillField(page, 'Amount', '149,90');
  await pressButton(page, 'Save');

  await selectTab(page, 'Diary');
  const entry = page.getByRole('button', { name: '€149.90' });
  await expect(entry).toContainText('Oil & filter, 100%');
  await expect(entry).toContainText('Service · 9 Jan · 84,000 km');
});

test('an oil change done at 57,000 km is next due at 72,000 km', async ({ page }) => {
  await openSeededVehicle(page, 'maintenance', {
    vehicle: { mileageKm: 56_000 },
    items: [{ dueKm: 60_000, intervalKm: 15_000 }],
  });

  await pressButton(page, 'Already done');
  await fillField(page, 'Mileage', '57.000');
  await pressButton(page, 'Mark as done');
  await pressButton(page, 'Not now');

  await expect(getVisit(page, 'Proposed visit')).toContainText('At 72,000 km');
});

test('a yearly insurance paid early keeps its due day', async ({ page }) => {
  await openSeededVehicle(page, 'maintenance', { now: '2027-01-20T12:00:00+01:00' });
  await pressButton(page, 'Add item');
  await fillField(page, 'Title', 'Insurance');
  await pickDate(page, 'Due date', '2027-02-01');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await fillField(page, 'Time interval', '12');
  await pressButton(page, 'Save');

  await pressButton(page, /^Insurance/);
  await pressButton(page, 'Already done');
  await pressButton(page, 'Mark as done');
  await pressButton(page, 'Not now');

  await expect(getVisit(page, 'Proposed visit')).toContainText('By 1 Feb 2028');
});

test('the garage tile shows an overdue item', async ({ page }) => {
  await openSeededVehicle(page, 'maintenance', { items: [{ dueKm: 83_000 }] });

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Volkswagen Golf' })).toContainText(
    'Oil change overdue',
  );
});
