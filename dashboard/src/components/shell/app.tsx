import { useEffect } from 'react';

import { SignInScreen } from '~/components/auth/sign-in-screen';
import { useLocale } from '~/lib/preferences';
import { useSessionStore } from '~/lib/session';

import { AccessGate } from './access-gate';

export function App() {
  const { language } = useLocale();
  const credentials = useSessionStore((state) => state.credentials);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return credentials ? <AccessGate email={credentials.account.email} /> : <SignInScreen />;
}
