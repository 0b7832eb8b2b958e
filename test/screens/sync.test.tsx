import { screen, userEvent } from '@testing-library/react-native';

import { addPhoto } from '@/lib/photos/local-photos';
import { deleteRecords } from '@/lib/sync/records';

import { createMemoryPhotoFiles } from '../support/memory-photo-files';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { pullRecords, seedRecords } from '../support/seed-records';
import { createSyncedDevices } from '../sync/test-device';

it.each([
  ['Keep this one', 'blue'],
  ['Keep the other', 'red'],
])('syncs the version that "%s" selects in a conflict', async (buttonName, paintColor) => {
  const { credentials, phone, tablet } = await createSyncedDevices();
  tablet.editVehicle({ paintColor: 'red' });
  await tablet.runSync();
  phone.editVehicle({ paintColor: 'blue' });
  await renderApp('/sync', credentials, { databaseFiles: phone.files });

  await pressButton(buttonName);

  await screen.findByRole('heading', { name: 'Up to date' });
  expect(await pullRecords(credentials, 'vehicle')).toMatchObject([{ paintColor }]);
});

it('counts a pending upload only on the device that has the file', async () => {
  const { credentials, vehicleId, phone } = await createSyncedDevices();
  const files = createMemoryPhotoFiles();
  await addPhoto(phone.database, files, { vehicleId, kind: 'vehicle', sourceUri: 'file:///a.jpg' });
  await seedRecords(credentials, 'photo', [{ vehicleId, kind: 'vehicle', isUploaded: false }]);

  await renderApp('/sync', credentials, {
    databaseFiles: phone.files,
    openPhotoFiles: () => files,
    createUploadPart: () => new Promise(() => {}),
  });

  expect(await screen.findByText(/1 photo isn’t backed up/)).toBeOnTheScreen();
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
