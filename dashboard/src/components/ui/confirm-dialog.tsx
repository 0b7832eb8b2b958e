import { useLocale } from '~/lib/preferences';

import { Button } from './button';
import { Dialog } from './dialog';
import { ErrorNotice } from './error-notice';

export interface ConfirmationTexts {
  title: string;
  description: string;
  confirmLabel: string;
}

interface ConfirmDialogProps extends ConfirmationTexts {
  isPending?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, description, confirmLabel, isPending, error = null, onConfirm, onClose } = props;
  const { t } = useLocale();
  const footer = (
    <>
      <Button onClick={onClose}>{t('common.cancel')}</Button>
      <Button variant="danger" isLoading={isPending} onClick={onConfirm}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <p className="muted">{description}</p>
      <ErrorNotice error={error} />
    </Dialog>
  );
}
