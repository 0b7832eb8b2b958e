import { onlineManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { useConnectivityTracking } from './connectivity';

it('reads the network state again on return to the foreground', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
  renderHook(useConnectivityTracking);
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  reportAppState('active');

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});
