import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { buildMaintenanceItem, type ItemOverrides } from '../support/diary-records';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedRecords, seedVehicle } from '../support/seed-records';

async function renderMaintenanceTab(overrides: ItemOverrides = {}) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  await seedRecords(credentials, 'maintenanceItem', [
    buildMaintenanceItem(vehicleId, { dueKm: 90_000, ...overrides }),
  ]);
  await renderApp(`/vehicles/${vehicleId}?tab=maintenance`, credentials);
}

it('asks for a due date or mileage', async () => {
  await renderMaintenanceTab();
  await pressButton('Add item');

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Wipers');
  await pressButton('Save');

  expect(await screen.findByText('Set a due date or a due mileage.')).toBeOnTheScreen();
});

it('takes a visit from proposed to booked to done', async () => {
  await renderMaintenanceTab();

  await pressButton('Book visit');
  await pressButton('Date: Select a date');
  await pressButton('Save');
  await pressButton('Finish visit');
  await pressButton('Mark as done');

  expect(await screen.findByText('Marked as done')).toBeOnTheScreen();
});

it('proposes a visit for a reopened item', async () => {
  await renderMaintenanceTab({ status: 'done', completedDate: '2025-06-15' });
  await pressButton(/Oil change/);

  await pressButton('Reopen');

  expect(await screen.findByText('Proposed visit')).toBeOnTheScreen();
});
