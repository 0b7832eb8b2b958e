import { exportFleetCsv, type ExportKind } from '@/lib/api/generated';
import { buildExportFileName, type ExportRange } from '@/lib/fleet-reports/export-form';
import type { Translate } from '@/lib/i18n/locale';

const DOWNLOAD_TIMEOUT_MS = 600_000;

export async function downloadCsv(
  kind: ExportKind,
  range: ExportRange,
  t: Translate,
): Promise<void> {
  const { data } = await exportFleetCsv({
    path: { kind },
    query: range,
    // Decoding the response as text would drop the byte order mark.
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: 'text/csv' }));
  link.download = buildExportFileName(kind, range, t);
  link.click();
  URL.revokeObjectURL(link.href);
}
