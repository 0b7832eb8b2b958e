import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app-providers';
import type { Credentials } from '@/lib/api/generated';
import { sleep } from '@/lib/sleep';
import type { Services } from '@/services/services';

import { serializeSession, SESSION_STORAGE_KEY } from './stored-session';
import { createTestServices } from './test-services';

/** Renders the real routes against the test server; null credentials start signed out. */
export async function renderApp(
  initialUrl: string,
  credentials: Credentials | null,
  serviceOverrides: Partial<Services> = {},
) {
  const services = { ...createTestServices(), ...serviceOverrides };
  services.secureStorage.setItem(SESSION_STORAGE_KEY, serializeSession(credentials));
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter enables fake timers, under which findBy* expires before a response arrives.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await screen.findAllByText(/./);
  // BackgroundTasks starts from a timer after the first screen.
  await act(() => sleep(0));
  return services;
}
