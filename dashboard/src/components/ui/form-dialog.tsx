import { type ReactNode, useId, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useLocale } from '~/lib/preferences';
import { useAction } from '~/lib/use-action';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Dialog } from './dialog';
import { ErrorNotice } from './error-notice';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  isWide?: boolean;
  submitLabel?: string;
  /** Buttons at the start of the footer. */
  secondaryActions?: ReactNode;
  children: ReactNode;
  onSave(values: Output): Promise<unknown>;
  onClose(): void;
}

/** Closes after a successful save, and asks before it discards input. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  form,
  isWide,
  submitLabel,
  secondaryActions,
  children,
  onSave,
  onClose,
}: FormDialogProps<Values, Output>) {
  const { t } = useLocale();
  const formId = useId();
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const save = useAction(onSave);
  const submitForm = form.handleSubmit((values) => save.mutate(values, { onSuccess: onClose }));
  const requestClose = () => (isDirty ? setIsDiscarding(true) : onClose());

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <div className="row grow">{secondaryActions}</div>
      <Button onClick={requestClose}>{t('common.cancel')}</Button>
      <Button type="submit" form={formId} variant="primary" isLoading={save.isPending}>
        {submitLabel ?? t('common.save')}
      </Button>
    </>
  );
  return (
    <Dialog title={title} isWide={isWide} footer={footer} onClose={requestClose}>
      <form id={formId} noValidate className="stack" onSubmit={submitForm}>
        {children}
      </form>
      {isDiscarding && (
        <ConfirmDialog
          title={t('forms.discard.title')}
          description={t('forms.discard.description')}
          confirmLabel={t('forms.discard.confirm')}
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Dialog>
  );
}
