import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { type Credentials, revokeSession } from '@/lib/api/generated';
import { createQueryClient } from '@/lib/api/query-client';

interface SessionState {
  credentials: Credentials | null;
  hasExpired: boolean;
}

export const queryClient = createQueryClient();

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ credentials: null, hasExpired: false }), {
    name: 'dashboard-session',
  }),
);

export function storeCredentials(credentials: Credentials): void {
  useSessionStore.setState({ credentials, hasExpired: false });
}

export function clearSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): void {
  useSessionStore.setState({ credentials: null, hasExpired });
  queryClient.clear();
}

/** Removes the token from the browser even if the server cannot be reached. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([revokeSession()]);
  clearSession({ hasExpired: false });
}
