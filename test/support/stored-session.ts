import type { Credentials } from '@/lib/api/generated';

export const SESSION_STORAGE_KEY = 'session';

export function serializeSession(credentials: Credentials | null) {
  return JSON.stringify({ state: { credentials, unrevokedTokens: [] }, version: 0 });
}
