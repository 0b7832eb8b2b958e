import { useQueryClient } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeForm } from '@/components/auth/code-form';
import { Screen } from '@/components/ui/screen';
import { changeEmail, requestEmailChangeCode } from '@/lib/api/generated';
import { storeCredentials } from '@/lib/auth/session-store';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

export default function EmailChangeCodeScreen() {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/settings/email" />;

  async function confirmChange(body: { email: string; code: string }) {
    const { data: credentials } = await changeEmail({ body });
    storeCredentials(credentials);
    // The account, fleet invitations and the member list depend on the address.
    void queryClient.invalidateQueries();
    playSuccessHaptic();
    showToast(t('settings.email.done'));
    router.dismissTo('/settings');
  }

  return (
    <Screen title={t('settings.email.title')}>
      <CodeForm
        email={email}
        onVerify={(code) => confirmChange({ email, code })}
        onResend={() => requestEmailChangeCode({ body: { email } })}
      />
    </Screen>
  );
}
