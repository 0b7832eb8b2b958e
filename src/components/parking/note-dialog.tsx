import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { createTextSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';

const MAX_NOTE_LENGTH = 200;

interface NoteDialogProps {
  initialNote?: string;
  /** True for a spot without coordinates. */
  isRequired: boolean;
  hint?: string;
  onSubmit(note: string): void;
  onClose(): void;
}

export function NoteDialog({
  initialNote = '',
  isRequired,
  hint,
  onSubmit,
  onClose,
}: NoteDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const noteSchema = createTextSchema(locale, MAX_NOTE_LENGTH);
  const form = useSchemaForm(
    z.object({ note: isRequired ? noteSchema.min(1, t('parking.note.required')) : noteSchema }),
    { note: initialNote },
  );
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submitForm = form.handleSubmit(({ note }) => onSubmit(note));

  if (isDiscarding) {
    return <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />;
  }
  return (
    <Dialog
      title={t('parking.note.title')}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t('parking.note.label')}
        placeholder={t('parking.note.placeholder')}
        hint={hint}
        optional={!isRequired}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Dialog>
  );
}
