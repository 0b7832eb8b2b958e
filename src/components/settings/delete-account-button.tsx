import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useAccount } from '@/lib/auth/use-account';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useAccountDeletion } from '@/lib/settings/use-account-deletion';

import { SubscriptionNotice } from './subscription-notice';

export function DeleteAccountButton() {
  const { t } = useLocale();
  const { id, email } = useAccount();
  const organization = useOrganization();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const description =
    organization?.ownerId === id
      ? t('settings.deletion.dialog.ownerDescription', { email, name: organization.name })
      : t('settings.deletion.dialog.description', { email });

  function closeDialog() {
    // The request cannot be cancelled once it has been sent.
    if (deletion.isPending) return;
    deletion.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t('settings.deletion.title')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deletion.dialog.title')}
          description={description}
          confirmLabel={t('settings.deletion.dialog.confirm')}
          destructive
          loading={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={closeDialog}
        >
          <SubscriptionNotice />
          <ErrorNotice error={deletion.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
