import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import { useShareDownload } from '@/lib/api/use-share-download';
import { useLocale } from '@/lib/i18n/use-locale';

import { buildExportFileName, type ExportFile, type ExportRange } from './export-form';

/** Downloads the file and opens the share sheet. */
export function useShareExport() {
  const shareDownload = useShareDownload();
  const { t } = useLocale();
  return useMutation({
    mutationFn: ({ kind, range }: { kind: ExportFile; range: ExportRange }) =>
      shareDownload(
        buildExportFileName(kind, range, t),
        axios.getUri({ url: `/fleet/exports/${kind}`, params: range }),
      ),
  });
}
