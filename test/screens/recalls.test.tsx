import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';

import { client } from '@/lib/api/generated/client.gen';

import { createAccount } from '../support/dev-api';
import { GOLF_RESULT_PATH } from '../support/recalls';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedVehicle } from '../support/seed-records';

async function renderVehicleCheck(vehicleValues: { vin?: string } = {}) {
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, vehicleValues);
  await renderApp(`${GOLF_RESULT_PATH}&vehicleId=${vehicleId}`, credentials);
}

it('checks a car that is chosen from the suggestions', async () => {
  await renderApp('/recalls', await createAccount());

  await pressButton('Škoda');
  await pressButton('Octavia');
  fireEvent.changeText(screen.getByLabelText('Year'), '2015');
  await pressButton('Check recalls');

  expect(await screen.findByText('2 recalls found')).toBeOnTheScreen();
});

it('shows the hotline in the detail view', async () => {
  await renderApp(GOLF_RESULT_PATH, await createAccount());

  await userEvent.press(await screen.findByText('Airbags'));

  expect(await screen.findByText('030 23125000')).toBeOnTheScreen();
});

it('shows the next 10 campaigns on request', async () => {
  await renderApp('/recalls/result?make=Sample&model=S20&year=2017', await createAccount());

  await pressButton('Show more');

  expect(screen.getAllByText('Airbags')).toHaveLength(20);
});

it('copies the VIN of the checked vehicle', async () => {
  const copyText = jest.spyOn(Clipboard, 'setStringAsync');
  await renderVehicleCheck({ vin: 'WVWZZZAUZHW000001' });

  await pressButton('Copy my VIN');

  expect(copyText).toHaveBeenCalledWith('WVWZZZAUZHW000001');
});

it('counts a campaign that is marked as repaired', async () => {
  await renderVehicleCheck();

  await userEvent.press(await screen.findByText('Airbags'));
  await pressButton('Mark as repaired');

  expect(await screen.findByText('1 of 2 repaired')).toBeOnTheScreen();
});

it('opens the form for a link without a year', async () => {
  await renderApp('/recalls/result?make=VW&model=Golf', await createAccount());

  expect(await screen.findByLabelText('Model')).toHaveDisplayValue('Golf');
});

it('checks again when the user returns to the screen', async () => {
  await renderApp(GOLF_RESULT_PATH, await createAccount());
  await screen.findByText('2 recalls found');
  act(() => router.push('/recalls'));
  const sendGetRequest = jest.spyOn(client, 'get');

  act(() => router.back());

  await waitFor(() =>
    expect(sendGetRequest).toHaveBeenCalledWith(expect.objectContaining({ url: '/recalls' })),
  );
});
