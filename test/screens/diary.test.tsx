import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { buildDiaryEntry } from '../support/diary-records';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedRecords, seedVehicle } from '../support/seed-records';

async function renderVehicleTab(tab: string) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  const entry = buildDiaryEntry(vehicleId, { note: 'Clutch', mileageKm: 0, amountCents: 0 });
  await seedRecords(credentials, 'diaryEntry', [entry]);
  return renderApp(`/vehicles/${vehicleId}?tab=${tab}`, credentials);
}

it('shows an edited amount in the cost history', async () => {
  await renderVehicleTab('diary');
  await userEvent.press(await screen.findByText('Clutch'));

  fireEvent.changeText(screen.getByLabelText('Amount'), '1.249,50');
  await pressButton('Save');

  expect(await screen.findByLabelText('Total: €1,249.50')).toBeOnTheScreen();
});

it('calculates the quantity from the unit price and the amount', async () => {
  await renderVehicleTab('diary');
  await pressButton('Add entry');

  await userEvent.type(screen.getByLabelText('Unit price'), '1,75');
  await userEvent.type(screen.getByLabelText('Amount'), '70');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40.00');
});

it('opens the share sheet with the vehicle PDF', async () => {
  const { sharing } = await renderVehicleTab('profile');

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(sharing.sharePdf).toHaveBeenCalledWith(
      'Radstand-Volkswagen-Golf.pdf',
      expect.stringContaining('Clutch'),
    ),
  );
});
