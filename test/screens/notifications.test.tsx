import { act, screen, waitFor } from '@testing-library/react-native';

import { clearCredentials, storeCredentials } from '@/lib/auth/session-store';
import { usePreferencesStore } from '@/lib/preferences/preferences-store';
import type { Push, PushPermission } from '@/services/push';

import { createAccount } from '../support/dev-api';
import { NOTIFICATION_SETTINGS_PATH } from '../support/notifications';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedVehicle } from '../support/seed-records';

function createMockPush(permission: PushPermission) {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {}),
    getToken: jest.fn(async () => 'ExponentPushToken[jest]'),
    setChannel: jest.fn(),
    subscribeToTaps: jest.fn((_onTap: (data: unknown) => void) => () => {}),
  } satisfies Push;
}

afterEach(() => {
  usePreferencesStore.setState({ language: 'system' });
});

it('does not ask for permission while the garage is empty', async () => {
  const push = createMockPush('undetermined');

  await renderApp(NOTIFICATION_SETTINGS_PATH, await createAccount(), { push });
  await screen.findByRole('button', { name: 'Allow notifications' });

  expect(push.requestPermission).not.toHaveBeenCalled();
});

it('links to the system settings when permission is denied', async () => {
  const push = createMockPush('denied');
  const openSystemSettings = jest.fn();
  await renderApp(NOTIFICATION_SETTINGS_PATH, await createAccount(), { push, openSystemSettings });

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('registers again at the next sign-in', async () => {
  const push = createMockPush('granted');
  const credentials = await createAccount();
  const nextCredentials = await createAccount({ email: credentials.account.email });
  await renderApp(NOTIFICATION_SETTINGS_PATH, credentials, { push });
  await screen.findByText('No reminder planned');

  act(clearCredentials);
  act(() => storeCredentials(nextCredentials));

  await waitFor(() => expect(push.getToken).toHaveBeenCalledTimes(2));
});

it('registers again after each language change', async () => {
  const push = createMockPush('granted');
  await renderApp(NOTIFICATION_SETTINGS_PATH, await createAccount(), { push });
  await screen.findByText('No reminder planned');

  act(() => void usePreferencesStore.setState({ language: 'de' }));
  await screen.findByText('Keine Erinnerung geplant');
  act(() => void usePreferencesStore.setState({ language: 'en' }));

  await waitFor(() => expect(push.getToken).toHaveBeenCalledTimes(3));
});

it('opens the vehicle when a notification is tapped in the running app', async () => {
  const push = createMockPush('granted');
  const credentials = await createAccount();
  const vehicleId = await seedVehicle(credentials, { nickname: 'Daily' });
  await renderApp(NOTIFICATION_SETTINGS_PATH, credentials, { push });
  await screen.findByText('No reminder planned');
  const [onTap] = push.subscribeToTaps.mock.lastCall!;

  act(() => onTap({ vehicleId }));

  expect(await screen.findByRole('heading', { name: 'Daily' })).toBeOnTheScreen();
});
