import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { getExportSummary } from '@/lib/api/generated';
import { useShareDownload } from '@/lib/api/use-share-download';
import { getToday } from '@/lib/dates/calendar-date';
import { useUnsyncedCount } from '@/lib/sync/use-unsynced-count';

/** Reloads once the device's last change has reached the server. */
export function useExportSummary() {
  const isSynced = useUnsyncedCount() === 0;
  return useQuery({
    queryKey: ['exportSummary', isSynced],
    queryFn: async () => (await getExportSummary()).data,
    placeholderData: keepPreviousData,
  });
}

export function useDataExport() {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: () => shareDownload(`radstand-export-${getToday()}.zip`, '/account/export'),
  });
}
