import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSyncDigest, syncRecords } from '@/lib/api/generated';
import { useSessionStore } from '@/lib/auth/session-store';
import { subscribeToConnectivity } from '@/lib/connectivity';
import { type Database, useDatabase } from '@/lib/database/database';

import { runSync, type SyncTransport } from './run-sync';
import { createSyncScheduler } from './scheduler';
import { useSyncStore } from './sync-store';

const REQUEST_TIMEOUT_MS = 60_000;

function createTransport(signal: AbortSignal): SyncTransport {
  const options = { signal, timeout: REQUEST_TIMEOUT_MS };
  return {
    fetchDigest: async () => (await getSyncDigest(options)).data,
    sendRequest: async (body) => (await syncRecords({ ...options, body })).data,
  };
}

function startAutomaticSync(database: Database): () => void {
  const { requestSync, stopScheduler } = createSyncScheduler({
    // The signal ends a run on sign-out, before it could use the token of another account.
    runSync: (signal) => runSync(database, createTransport(signal)),
    isOnline: () => onlineManager.isOnline(),
    onActivityChange: (activity) => useSyncStore.setState(activity),
  });
  const unsubscribeFunctions = [
    subscribeToConnectivity(requestSync),
    useSyncStore.subscribe((state, previous) => {
      // A write requests the sync inside its transaction, which has to end first.
      if (state.requestCount > previous.requestCount) void Promise.resolve().then(requestSync);
    }),
    useSessionStore.subscribe((state, previous) => {
      const plan = state.credentials?.account.plan;
      if (plan && plan !== previous.credentials?.account.plan) requestSync();
    }),
  ];
  requestSync();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    stopScheduler();
    useSyncStore.setState(useSyncStore.getInitialState());
  };
}

/** Syncs on start, foreground and reconnect, and after a write or a change of plan. */
export function useAutomaticSync(): void {
  const database = useDatabase();
  useEffect(() => startAutomaticSync(database), [database]);
}
