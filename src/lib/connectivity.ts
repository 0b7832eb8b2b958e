import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function reportNetworkState({ isConnected = true }: NetworkState): void {
  onlineManager.setOnline(isConnected);
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(reportNetworkState);
}

function reportAppState(appState: AppStateStatus): void {
  focusManager.setFocused(appState !== 'background');
  // Android blocks the network of a background app, and expo-network misses the end of the block.
  if (appState === 'active') refreshNetworkState();
}

/** Tells react-query when the app reconnects or returns to the foreground. */
export function useConnectivityTracking(): void {
  useEffect(() => {
    refreshNetworkState();
    const subscriptions = [
      addNetworkStateListener(reportNetworkState),
      AppState.addEventListener('change', reportAppState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}

/** Calls listener when the network state changes or the app returns to the foreground. */
export function subscribeToConnectivity(listener: () => void): () => void {
  const unsubscribeFromNetwork = onlineManager.subscribe(listener);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) listener();
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
