import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells react-query when the app reconnects or returns to the foreground. */
export function useConnectivityTracking(): void {
  const isOnline = useNetworkState().isConnected ?? true;
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
