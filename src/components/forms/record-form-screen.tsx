import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { Database } from '@/lib/database/database';
import { type LocalWrite, useLocalWrite } from '@/lib/database/use-local-write';
import { useLocale } from '@/lib/i18n/use-locale';
import { useNavigateBackWhen } from '@/lib/navigation';

interface RecordDeletion {
  /** The name of the header button. */
  label: string;
  question: string;
  description: string;
  deleteRecord(database: Database): void;
}

interface RecordFormScreenProps {
  title: string;
  isDirty: boolean;
  /** The screen closes when this write has succeeded. */
  write: Pick<LocalWrite, 'isPending' | 'isSuccess' | 'error'>;
  onSave(): void;
  deletion?: RecordDeletion;
  children: ReactNode;
}

/** The frame of a form that adds, edits or deletes a local record. */
export function RecordFormScreen({
  title,
  isDirty,
  write,
  onSave,
  deletion,
  children,
}: RecordFormScreenProps) {
  const { t } = useLocale();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deletionWrite = useLocalWrite();
  const isFinished = write.isSuccess || deletionWrite.isSuccess;
  useNavigateBackWhen(isFinished);

  function confirmDeletion({ deleteRecord }: RecordDeletion) {
    setIsConfirmingDeletion(false);
    deletionWrite.mutate(deleteRecord);
  }

  return (
    <Screen
      title={title}
      actions={
        deletion && (
          <IconButton
            icon={Trash2}
            label={deletion.label}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={write.error ?? deletionWrite.error} />
          <Button
            label={t('common.save')}
            loading={write.isPending}
            disabled={isFinished}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !isFinished} />
      {deletion && isConfirmingDeletion && (
        <ConfirmDialog
          title={deletion.question}
          description={deletion.description}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => confirmDeletion(deletion)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
