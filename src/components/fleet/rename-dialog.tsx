import { z } from 'zod';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { createRequiredTextSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';

interface RenameDialogProps {
  title: string;
  label: string;
  initialName: string;
  sendRequest(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameDialog({
  title,
  label,
  initialName,
  sendRequest,
  onClose,
}: RenameDialogProps) {
  const locale = useLocale();
  const form = useSchemaForm(z.object({ name: createRequiredTextSchema(locale) }), {
    name: initialName,
  });
  const mutation = useFleetMutation(sendRequest);
  const submitForm = form.handleSubmit(({ name }) => mutation.mutate(name, { onSuccess: onClose }));
  return (
    <Dialog title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={mutation.error} />
      <Button label={locale.t('common.save')} loading={mutation.isPending} onPress={submitForm} />
    </Dialog>
  );
}
