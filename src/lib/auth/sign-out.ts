import { getErrorCode } from '@/lib/api/errors';
import { revokeSession } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toast-store';
import { getCurrentLocale } from '@/lib/i18n/use-locale';

import { clearCredentials, getToken, useSessionStore } from './session-store';

/** Returns whether the server no longer accepts the token. */
async function tryRevokeToken(token: string): Promise<boolean> {
  try {
    await revokeSession({ auth: token });
    return true;
  } catch (error) {
    return getErrorCode(error) === 'invalid_token';
  }
}

export async function revokePendingTokens(): Promise<void> {
  for (const token of useSessionStore.getState().unrevokedTokens) {
    if (!(await tryRevokeToken(token))) continue;
    useSessionStore.setState(({ unrevokedTokens }) => ({
      unrevokedTokens: unrevokedTokens.filter((otherToken) => otherToken !== token),
    }));
  }
}

/** Signs out at once, also offline; the session is revoked when the server can be reached. */
export function signOut(): void {
  const token = getToken();
  if (!token) return;
  useSessionStore.setState(({ unrevokedTokens }) => ({
    credentials: null,
    unrevokedTokens: [...unrevokedTokens, token],
  }));
  void revokePendingTokens();
}

export function handleInvalidToken(): void {
  clearCredentials();
  showToast(getCurrentLocale().t('errors.invalid_token'), 'danger');
}
