import { create } from 'zustand';

import type { SyncActivity } from './scheduler';

interface SyncStore extends SyncActivity {
  requestCount: number;
}

export const useSyncStore = create<SyncStore>(() => ({
  isRunning: false,
  hasFailed: false,
  requestCount: 0,
}));

/** Local writes call this themselves; call it after a route has changed a synced record. */
export function requestSync(): void {
  useSyncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
