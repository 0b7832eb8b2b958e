import { configureApiClient } from '@/lib/api/client';
import { getToken, useSessionStore } from '@/lib/auth/session-store';
import { handleInvalidToken } from '@/lib/auth/sign-out';
import { getCurrentLocale } from '@/lib/i18n/use-locale';
import { usePreferencesStore } from '@/lib/preferences/preferences-store';
import { setStoreStorage } from '@/lib/store-persistence';
import type { Services } from '@/services/services';

export async function initializeApp(services: Services): Promise<void> {
  configureApiClient({
    baseUrl: services.apiUrl,
    getToken,
    getLanguage: () => getCurrentLocale().language,
    onInvalidToken: handleInvalidToken,
  });
  // The system can end the app before a screen has discarded its photos.
  void services.clearCaches();
  setStoreStorage(services.secureStorage);
  await useSessionStore.persist.rehydrate();
  await usePreferencesStore.persist.rehydrate();
}
