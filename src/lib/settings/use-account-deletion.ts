import { useMutation } from '@tanstack/react-query';

import { getErrorCode } from '@/lib/api/errors';
import { deleteAccount } from '@/lib/api/generated';
import { clearCredentials } from '@/lib/auth/session-store';
import { useAccount } from '@/lib/auth/use-account';
import { deleteAccountDatabase } from '@/lib/database/database';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { deleteAllPhotoFiles } from '@/lib/photos/local-photos';
import { type Services, useServices } from '@/services/services';

// Deleting a large fleet takes longer than an ordinary request.
const REQUEST_TIMEOUT_MS = 120_000;

async function clearDevice(services: Services, accountId: string): Promise<void> {
  // This unmounts the signed-in screens, which must not read the database once it is closed.
  clearCredentials();
  await deleteAllPhotoFiles(services.openPhotoFiles(accountId));
  await deleteAccountDatabase(services.databaseFiles, accountId);
  await services.clearCaches();
}

export function useAccountDeletion() {
  const { t } = useLocale();
  const services = useServices();
  const accountId = useAccount().id;
  return useMutation({
    mutationFn: () => deleteAccount({ timeout: REQUEST_TIMEOUT_MS }),
    onSuccess: () =>
      clearDevice(services, accountId).then(
        () => showToast(t('settings.deletion.done')),
        () => showToast(t('settings.deletion.deviceNotCleared'), 'danger'),
      ),
    onError: async (error) => {
      // Either an earlier attempt succeeded and its response was lost, or the session has ended.
      if (getErrorCode(error) !== 'invalid_token') return;
      showToast(t('settings.deletion.sessionEnded'), 'danger');
      await clearDevice(services, accountId);
    },
  });
}
