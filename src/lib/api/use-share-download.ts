import { onlineManager } from '@tanstack/react-query';

import { getToken } from '@/lib/auth/session-store';
import { handleInvalidToken } from '@/lib/auth/sign-out';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import { buildAuthHeaders } from './client';
import { getDownloadErrorCode } from './download-errors';
import { AppError } from './errors';

/** Returns a function that downloads a path of the API to a file and opens the share sheet. */
export function useShareDownload() {
  const { apiUrl, sharing } = useServices();
  const { language } = useLocale();
  return async (fileName: string, path: string): Promise<void> => {
    const token = getToken();
    const headers = { ...buildAuthHeaders(token), 'Accept-Language': language };
    try {
      await sharing.shareDownload(fileName, apiUrl + path, headers);
    } catch (error) {
      const code = getDownloadErrorCode(String(error), onlineManager.isOnline());
      if (code === 'invalid_token' && token === getToken()) handleInvalidToken();
      throw new AppError(code, `Downloading path=${path} failed: ${error}`);
    }
  };
}
