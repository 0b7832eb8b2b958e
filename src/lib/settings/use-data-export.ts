import { useMutation, useQuery } from '@tanstack/react-query';

import { buildAuthHeaders } from '@/lib/api/client';
import { getExportSummary } from '@/lib/api/generated';
import { getToken } from '@/lib/auth/session-store';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { useUnsyncedCount } from '@/lib/sync/use-unsynced-count';
import { useServices } from '@/services/services';

/** Reloads once the device's last change has reached the server. */
export function useExportSummary() {
  const isSynced = useUnsyncedCount() === 0;
  return useQuery({
    queryKey: ['exportSummary', isSynced],
    queryFn: async () => (await getExportSummary()).data,
  });
}

/** Downloads the archive to a file and opens the share sheet. */
export function useDataExport() {
  const { apiUrl, sharing } = useServices();
  const { language } = useLocale();
  return useMutation({
    mutationFn: () =>
      sharing.shareDownload(`radstand-export-${getToday()}.zip`, `${apiUrl}/account/export`, {
        ...buildAuthHeaders(getToken()),
        'Accept-Language': language,
      }),
  });
}
