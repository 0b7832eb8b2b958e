import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { undoImport } from '@/lib/diary-import/import-actions';
import type { DiaryImport } from '@/lib/diary-import/queries';
import { useBatchedWrite } from '@/lib/diary-import/use-batched-write';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

import { WriteProgress } from './write-progress';

interface UndoImportDialogProps {
  diaryImport: Pick<DiaryImport, 'id' | 'fileName' | 'entryCount'>;
  onUndone(): void;
  onCancel(): void;
}

export function UndoImportDialog({ diaryImport, onUndone, onCancel }: UndoImportDialogProps) {
  const { t } = useLocale();
  const { progress, isPending, startWrite, cancelWrite } = useBatchedWrite(
    (database, options) => undoImport(database, diaryImport.id, options),
    () => {
      onUndone();
      showToast(t('diaryImport.undo.done'));
    },
  );
  return (
    <ConfirmDialog
      title={t('diaryImport.undo.question')}
      description={t('diaryImport.undo.description', { fileName: diaryImport.fileName })}
      confirmLabel={t('diaryImport.undo.confirm', { count: diaryImport.entryCount })}
      destructive
      loading={isPending}
      onConfirm={startWrite}
      onClose={() => {
        cancelWrite();
        onCancel();
      }}
    >
      {progress && <WriteProgress {...progress} />}
    </ConfirmDialog>
  );
}
