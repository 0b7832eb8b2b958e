import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { type DiaryImport, undoImport } from '@/lib/diary-import/imports';
import { useBulkWrite } from '@/lib/diary-import/use-bulk-write';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

interface UndoImportDialogProps {
  diaryImport: DiaryImport;
  onClose(): void;
}

export function UndoImportDialog({ diaryImport, onClose }: UndoImportDialogProps) {
  const { t } = useLocale();
  const undo = useBulkWrite(
    (database) => undoImport(database, diaryImport.id),
    () => {
      onClose();
      showToast(t('diaryImport.undo.done'));
    },
  );
  return (
    <ConfirmDialog
      title={t('diaryImport.undo.question')}
      description={t('diaryImport.undo.description', { fileName: diaryImport.fileName })}
      confirmLabel={t('diaryImport.undo.confirm', { count: diaryImport.entryCount })}
      destructive
      loading={undo.isPending}
      onConfirm={() => undo.mutate()}
      onClose={onClose}
    />
  );
}
