import { useLocale } from '@/lib/i18n/use-locale';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useLocale();
  return (
    <ConfirmDialog
      title={t('forms.discard.title')}
      description={t('forms.discard.description')}
      confirmLabel={t('forms.discard.confirm')}
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
