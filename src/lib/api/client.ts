import { isAxiosError } from 'axios';

import type { Language } from '@/lib/i18n/language';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | undefined;
  getLanguage(): Language;
  onInvalidToken(): void;
}

export function buildAuthHeaders(token: string | undefined): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function configureApiClient(options: ApiClientOptions): void {
  const { baseUrl, getToken, getLanguage, onInvalidToken } = options;
  const { interceptors } = client.instance;
  client.setConfig({ baseURL: baseUrl, auth: getToken, timeout: REQUEST_TIMEOUT_MS });

  interceptors.request.clear();
  interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });

  interceptors.response.clear();
  interceptors.response.use(undefined, (error: unknown) => {
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken =
      isAxiosError(error) &&
      error.config?.headers.get('Authorization') === buildAuthHeaders(getToken()).Authorization;
    if (usedCurrentToken && getErrorCode(error) === 'invalid_token') onInvalidToken();
    throw error;
  });
}
