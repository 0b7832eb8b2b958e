import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { buildDiaryEntry, buildFullFillUp, type EntryOverrides } from '../support/diary-records';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedRecords, seedVehicle } from '../support/seed-records';

const CLUTCH = { note: 'Clutch', mileageKm: 0, amountCents: 0 };
const PURCHASE_AND_REPAIR: EntryOverrides[] = [
  { category: 'purchase', date: '2025-01-10', amountCents: 1_490_000, mileageKm: 80_000 },
  { category: 'repair', date: '2025-06-15', amountCents: 90_000, mileageKm: 89_000 },
];

async function renderVehicleTab(tab: string, entries: EntryOverrides[] = [CLUTCH]) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials);
  const records = entries.map((entry) => buildDiaryEntry(vehicleId, entry));
  await seedRecords(credentials, 'diaryEntry', records);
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

it('leaves the purchase out of the cost per km only', async () => {
  await renderVehicleTab('diary', PURCHASE_AND_REPAIR);

  expect(await screen.findByLabelText('Total: €15,800.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('€0.10 per km')).toBeOnTheScreen();
});

it('omits the purchase price from the PDF', async () => {
  const { sharing } = await renderVehicleTab('profile', PURCHASE_AND_REPAIR);

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(sharing.sharePdf).toHaveBeenCalledWith(
      expect.any(String),
      expect.not.stringMatching(/14,900|15,800/),
    ),
  );
});

it('keeps an edited AdBlue entry out of the consumption', async () => {
  await renderVehicleTab('diary', [
    buildFullFillUp('2025-06-01', 80_000, 40),
    { ...buildFullFillUp('2025-06-10', 80_500, 10), fuelUnit: null, note: 'AdBlue' },
    buildFullFillUp('2025-06-20', 81_000, 50),
  ]);
  await userEvent.press(await screen.findByText('AdBlue'));

  fireEvent.changeText(screen.getByLabelText('Note'), 'Canister');
  await pressButton('Save');
  await screen.findByText(/Canister/);

  expect(screen.getByLabelText('5.0 l per 100 km')).toBeOnTheScreen();
});
