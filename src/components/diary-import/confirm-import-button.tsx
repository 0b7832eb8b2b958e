import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { importEntries, type ImportResult } from '@/lib/diary-import/import-actions';
import { useBatchedWrite } from '@/lib/diary-import/use-batched-write';
import type { Preview } from '@/lib/diary-import/use-import-preview';
import { useLocale } from '@/lib/i18n/use-locale';

import { WriteProgress } from './write-progress';

interface ConfirmImportButtonProps {
  vehicleId: string;
  fileName: string;
  preview: Preview;
  onImported(result: ImportResult): void;
}

export function ConfirmImportButton({
  vehicleId,
  fileName,
  preview,
  onImported,
}: ConfirmImportButtonProps) {
  const { t } = useLocale();
  const request = { vehicleId, fileName, fileEntries: preview.entries };
  const { progress, isPending, startWrite, cancelWrite } = useBatchedWrite(
    (database, options) => importEntries(database, request, options),
    onImported,
  );
  return (
    <>
      <Button
        label={t('diaryImport.preview.confirm', { count: preview.newEntries.length })}
        loading={isPending}
        onPress={startWrite}
      />
      {progress && (
        <Dialog title={t('diaryImport.progress.title')} onClose={cancelWrite}>
          <WriteProgress {...progress} />
          <Text tone="muted">{t('diaryImport.progress.description')}</Text>
          <Button label={t('common.cancel')} variant="secondary" onPress={cancelWrite} />
        </Dialog>
      )}
    </>
  );
}
