import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useLocale } from '@/lib/i18n/use-locale';

const IS_DESTRUCTIVE = {
  withdraw: true,
  remove: true,
  leave: true,
  delete: true,
  promote: false,
  demote: false,
  move: false,
};

type FleetAction = keyof typeof IS_DESTRUCTIVE;

interface FleetConfirmDialogProps {
  action: FleetAction;
  /** The member or organization that the texts name. */
  name: string;
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

export function FleetConfirmDialog({
  action,
  name,
  sendRequest,
  onClose,
}: FleetConfirmDialogProps) {
  const { t } = useLocale();
  const mutation = useFleetMutation(sendRequest);
  return (
    <ConfirmDialog
      title={t(`fleet.confirmations.${action}.title`, { name })}
      description={t(`fleet.confirmations.${action}.description`, { name })}
      confirmLabel={t(`fleet.confirmations.${action}.confirm`)}
      destructive={IS_DESTRUCTIVE[action]}
      loading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {action === 'delete' && (
        <Button
          label={t('fleet.confirmations.delete.export')}
          variant="secondary"
          compact
          onPress={() => router.navigate('/fleet/export')}
        />
      )}
      <ErrorNotice error={mutation.error} />
    </ConfirmDialog>
  );
}
