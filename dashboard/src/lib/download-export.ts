import { exportDamagePhotos, exportFleetCsv } from '@/lib/api/generated';
import {
  buildExportFileName,
  type ExportFile,
  type ExportRange,
} from '@/lib/fleet-reports/export-form';
import type { Translate } from '@/lib/i18n/locale';

const DOWNLOAD_TIMEOUT_MS = 600_000;

export async function downloadExport(
  kind: ExportFile,
  range: ExportRange,
  t: Translate,
): Promise<void> {
  // Decoding a CSV as text would drop its byte order mark.
  const options = { query: range, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS } as const;
  const { data } = await (kind === 'photos'
    ? exportDamagePhotos(options)
    : exportFleetCsv({ ...options, path: { kind } }));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data]));
  link.download = buildExportFileName(kind, range, t);
  link.click();
  URL.revokeObjectURL(link.href);
}
