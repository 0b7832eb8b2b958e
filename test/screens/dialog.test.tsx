import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Keyboard } from 'react-native';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { seedVehicle } from '../support/seed-records';

async function openVehicleMenu() {
  const credentials = await createAccount();
  await renderApp(`/vehicles/${await seedVehicle(credentials)}`, credentials);
  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));
}

it('closes a dialog that has replaced another one on Android back', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openVehicleMenu();
  await userEvent.press(screen.getByRole('button', { name: 'Delete vehicle' }));
  const [, handleBackPress] = addBackListener.mock.lastCall!;

  act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('does not cover a screen that opens above its own', async () => {
  await openVehicleMenu();

  act(() => router.push('/sync'));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openVehicleMenu();

  expect(dismissKeyboard).toHaveBeenCalled();
});
