import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { UnsyncedChangesNotice } from '@/components/sync/unsynced-changes-notice';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { signOut } from '@/lib/auth/sign-out';
import { useLocale } from '@/lib/i18n/use-locale';

export function SignOutButton() {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          description={t('account.signOutDescription')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          <UnsyncedChangesNotice />
        </ConfirmDialog>
      )}
    </>
  );
}
