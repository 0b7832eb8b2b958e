import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { client } from '@/lib/api/generated/client.gen';

import { createAccount } from '../support/dev-api';
import { GOLF_RESULT_PATH } from '../support/recalls';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';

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
