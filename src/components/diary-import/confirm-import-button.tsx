import { Button } from '@/components/ui/button';
import { importEntries } from '@/lib/diary-import/imports';
import { useBulkWrite } from '@/lib/diary-import/use-bulk-write';
import type { Preview } from '@/lib/diary-import/use-import-preview';
import { useLocale } from '@/lib/i18n/use-locale';

interface ConfirmImportButtonProps {
  vehicleId: string;
  fileName: string;
  preview: Preview;
  onImported(importId: string): void;
}

export function ConfirmImportButton({
  vehicleId,
  fileName,
  preview,
  onImported,
}: ConfirmImportButtonProps) {
  const { t } = useLocale();
  const write = useBulkWrite(
    (database) => importEntries(database, { vehicleId, fileName, fileEntries: preview.entries }),
    onImported,
  );
  return (
    <Button
      label={t('diaryImport.preview.confirm', { count: preview.newEntries.length })}
      loading={write.isPending}
      onPress={() => write.mutate()}
    />
  );
}
