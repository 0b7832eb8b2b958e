import { screen, userEvent } from '@testing-library/react-native';

import { deleteRecords } from '@/lib/sync/records';

import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { pullRecords } from '../support/seed-records';
import { createSyncedDevices } from '../sync/test-device';

it('syncs the version that the user keeps in a conflict', async () => {
  const { credentials, phone, tablet } = await createSyncedDevices();
  tablet.editVehicle({ paintColor: 'red' });
  await tablet.runSync();
  phone.editVehicle({ paintColor: 'blue' });
  await renderApp('/sync', credentials, { databaseFiles: phone.files });

  await pressButton('Keep the other');

  await screen.findByRole('heading', { name: 'Up to date' });
  expect(await pullRecords(credentials, 'vehicle')).toMatchObject([{ paintColor: 'red' }]);
});

describe('a rejected change', () => {
  beforeEach(async () => {
    const { credentials, vehicleId, phone, tablet } = await createSyncedDevices();
    phone.addCustomField(vehicleId, '5W-30');
    deleteRecords(tablet.database, 'vehicle', [vehicleId]);
    await tablet.runSync();
    await renderApp('/sync', credentials, { databaseFiles: phone.files });
    await screen.findByText('Vehicle no longer available');
  });

  it('shows its values', async () => {
    await userEvent.press(screen.getByText('Oil'));

    expect(await screen.findByText('5W-30')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });
});
