import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import type { ExportKind } from '@/lib/api/generated';
import { useShareDownload } from '@/lib/api/use-share-download';
import { useLocale } from '@/lib/i18n/use-locale';

import { buildExportFileName, type ExportRange } from './export-form';

/** Downloads the CSV to a file and opens the share sheet. */
export function useShareCsv() {
  const shareDownload = useShareDownload();
  const { t } = useLocale();
  return useMutation({
    mutationFn: ({ kind, range }: { kind: ExportKind; range: ExportRange }) =>
      shareDownload(
        buildExportFileName(kind, range, t),
        axios.getUri({ url: `/fleet/exports/${kind}`, params: range }),
      ),
  });
}
