import { useState } from 'react';

import { CoverLayout } from '~/components/shell/cover-layout';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInScreen() {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <CoverLayout>
      {email ? (
        <CodeForm email={email} onBack={() => setEmail(null)} />
      ) : (
        <EmailForm onCodeSent={setEmail} />
      )}
    </CoverLayout>
  );
}
