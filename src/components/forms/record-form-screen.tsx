import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { Database } from '@/lib/database/database';
import type { LocalWrite } from '@/lib/database/use-local-write';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';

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
  write: LocalWrite;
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

  // In an effect, because DiscardGuard blocks navigation until it has rendered the success.
  useEffect(() => {
    if (write.isSuccess) navigateBack();
  }, [write.isSuccess]);

  function confirmDeletion({ deleteRecord }: RecordDeletion) {
    setIsConfirmingDeletion(false);
    write.mutate(deleteRecord);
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
          <ErrorNotice error={write.error} />
          <Button
            label={t('common.save')}
            disabled={write.isPending || write.isSuccess}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !write.isSuccess} />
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
