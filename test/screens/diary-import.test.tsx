import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { buildDiaryEntry } from '../support/diary-records';
import { seedFleet } from '../support/fleet';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedRecords, seedVehicle } from '../support/seed-records';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///costs.csv', name: 'costs.csv' }] }),
}));

it('imports a file after asking for its date order', async () => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  await renderApp(`/vehicles/${vehicleId}/import`, credentials, {
    createUploadPart: async () => new Blob(['Date,Amount\n03/04/2026,0\n05/06/2026,']),
  });

  await pressButton('Choose CSV file');
  await pressButton(/Day first/);
  await pressButton('Import 1 entry');

  expect(await screen.findByText('1 entry imported')).toBeOnTheScreen();
});

it('opens the share sheet with the CSV export', async () => {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, { nickname: 'Daily' });
  await seedRecords(credentials, 'diaryEntry', [buildDiaryEntry(vehicleId, { note: 'Clutch' })]);
  const { sharing } = await renderApp(`/vehicles/${vehicleId}?tab=diary`, credentials);

  await pressButton('CSV');
  await pressButton(/Export as CSV/);

  await waitFor(() =>
    expect(sharing.shareTextFile).toHaveBeenCalledWith(
      'Radstand-Daily.csv',
      expect.stringContaining('Clutch'),
    ),
  );
});

it('offers a driver no CSV menu', async () => {
  const { driver, vehicleId } = await seedFleet();
  await seedRecords(driver, 'diaryEntry', [buildDiaryEntry(vehicleId, { note: 'Clutch' })]);

  await renderApp(`/vehicles/${vehicleId}?tab=diary`, driver);
  await screen.findByText('Clutch');

  expect(screen.queryByRole('button', { name: 'CSV' })).not.toBeOnTheScreen();
});
