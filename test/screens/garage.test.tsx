import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getToday } from '@/lib/dates/calendar-date';
import { openVehicleForm } from '@/lib/vehicles/vehicle-draft';

import { createAccount } from '../support/dev-api';
import { buildDiaryEntry, buildMaintenanceItem } from '../support/diary-records';
import { renderApp } from '../support/render-app';
import { SAMPLE_VEHICLES } from '../support/sample-vehicles';
import { pressButton } from '../support/screen-actions';
import { GOLF_VALUES, seedRecords, seedVehicle } from '../support/seed-records';

async function enterTypeCode(hsn: string, tsn: string) {
  await renderApp('/vehicles/new?method=type-code', await createAccount());
  fireEvent.changeText(await screen.findByLabelText('HSN'), hsn);
  fireEvent.changeText(screen.getByLabelText('TSN'), tsn);
}

async function renderAddVehicle(soldFlags: boolean[]) {
  const credentials = await createAccount();
  await seedRecords(
    credentials,
    'vehicle',
    soldFlags.map((isSold) => ({ ...GOLF_VALUES, isSold })),
  );
  await renderApp('/', credentials);
  await pressButton('Add vehicle');
}

it('opens the profile from a tile', async () => {
  const credentials = await createAccount();
  await seedVehicle(credentials, SAMPLE_VEHICLES[0]);
  await renderApp('/', credentials);

  await pressButton(/VW Golf 1.4 TSI/);

  expect(await screen.findByText('0603 / BVM')).toBeOnTheScreen();
});

it('shows the costs of the last 12 months for a single vehicle', async () => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  await seedRecords(credentials, 'diaryEntry', [
    buildDiaryEntry(vehicleId, { date: getToday(), amountCents: 12_000 }),
    buildDiaryEntry(vehicleId, { date: '2020-01-01', amountCents: 5000 }),
  ]);

  await renderApp('/', credentials);

  expect(await screen.findByText('€120.00')).toBeOnTheScreen();
});

it('opens the maintenance tab from a due item in the garage', async () => {
  const credentials = await createAccount();
  const item = buildMaintenanceItem(await seedVehicle(credentials), { dueDate: '2020-03-01' });
  await seedRecords(credentials, 'maintenanceItem', [item]);
  await renderApp('/', credentials);

  await pressButton(/1 Mar 2020/);

  expect(await screen.findByRole('tab', { name: 'Maintenance' })).toBeSelected();
});

it('explains the limit of the free plan at three vehicles', async () => {
  await renderAddVehicle([false, false, false]);

  expect(await screen.findByText('Your garage is full')).toBeOnTheScreen();
});

it('does not count a sold vehicle toward the limit', async () => {
  await renderAddVehicle([false, false, true]);

  expect(await screen.findByText('Enter manually')).toBeOnTheScreen();
});

it('fills in the model that is chosen among several', async () => {
  await enterTypeCode('0603', 'ADE');

  await userEvent.press(await screen.findByRole('radio', { name: 'VW Golf Plus' }));

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Golf Plus');
});

it('asks for make and model after an unknown pair', async () => {
  await enterTypeCode('0603', '000');

  expect(await screen.findByText(/aren’t in the KBA’s list/)).toBeOnTheScreen();
});

it('removes the mark of a doubtful field when it is edited', async () => {
  await renderApp('/', await createAccount());
  await screen.findByText('Add your first vehicle');
  act(() => openVehicleForm({ values: { year: 2017 }, doubtfulFields: ['year'] }));
  await screen.findByText('Unsure');

  await userEvent.paste(screen.getByLabelText('Year'), '2018');

  expect(screen.queryByText('Unsure')).toBeNull();
});

it('warns before saving a mileage with an extra digit', async () => {
  const credentials = await createAccount();
  await renderApp(
    `/vehicles/${await seedVehicle(credentials, { mileageKm: 84_000 })}`,
    credentials,
  );
  await pressButton(/84,000/);

  fireEvent.changeText(await screen.findByLabelText('Mileage'), '845000');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Save anyway' })).toBeOnTheScreen();
});

it('does not offer a registration document as the cover', async () => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  await seedRecords(credentials, 'photo', [{ vehicleId, kind: 'reg_doc', isUploaded: false }]);
  await renderApp(`/vehicles/${vehicleId}?tab=photos`, credentials);

  await pressButton(/Registration document/);

  expect(await screen.findByRole('button', { name: 'Use as cover' })).toBeDisabled();
});
