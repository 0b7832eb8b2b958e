import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Credentials } from '@/lib/api/generated';
import { createPersistOptions } from '@/lib/store-persistence';

interface SessionState {
  credentials: Credentials | null;
  /** Tokens of sign-outs that the server has not confirmed yet. */
  unrevokedTokens: string[];
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ credentials: null, unrevokedTokens: [] }),
    createPersistOptions('session'),
  ),
);

export function getToken(): string | undefined {
  return useSessionStore.getState().credentials?.token;
}

export function storeCredentials(credentials: Credentials): void {
  useSessionStore.setState({ credentials });
}

export function clearCredentials(): void {
  useSessionStore.setState({ credentials: null });
}
