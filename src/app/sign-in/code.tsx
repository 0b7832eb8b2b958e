import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeForm } from '@/components/auth/code-form';
import { Screen } from '@/components/ui/screen';
import { requestCode, verifyCode } from '@/lib/api/generated';
import { storeCredentials } from '@/lib/auth/session-store';
import { useLocale } from '@/lib/i18n/use-locale';

async function signIn(email: string, code: string): Promise<void> {
  const { data: credentials } = await verifyCode({ body: { email, code } });
  storeCredentials(credentials);
}

export default function SignInCodeScreen() {
  const { t } = useLocale();
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/sign-in" />;

  return (
    <Screen title={t('auth.code.screenTitle')}>
      <CodeForm
        email={email}
        onVerify={(code) => signIn(email, code)}
        onResend={() => requestCode({ body: { email } })}
      />
    </Screen>
  );
}
