import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import { buildAuthHeaders } from '@/lib/api/client';
import type { ExportKind } from '@/lib/api/generated';
import { getToken } from '@/lib/auth/session-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import { buildExportFileName, type ExportRange } from './export-form';

/** Downloads the CSV to a file and opens the share sheet. */
export function useShareCsv() {
  const { apiUrl, sharing } = useServices();
  const { t, language } = useLocale();
  return useMutation({
    mutationFn: ({ kind, range }: { kind: ExportKind; range: ExportRange }) =>
      sharing.shareDownload(
        buildExportFileName(kind, range, t),
        axios.getUri({ url: `${apiUrl}/fleet/exports/${kind}`, params: range }),
        { ...buildAuthHeaders(getToken()), 'Accept-Language': language },
      ),
  });
}
