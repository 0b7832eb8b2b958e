import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconPlate } from '@/components/ui/icon-plate';
import { Text } from '@/components/ui/text';
import { getErrorCode } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/use-locale';

import { CODE_LENGTH, CodeInput } from './code-input';
import { ResendCodeButton } from './resend-code-button';

interface CodeFormProps {
  email: string;
  onVerify(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

/** Verifies an e-mailed code as soon as it is complete. */
export function CodeForm({ email, onVerify, onResend }: CodeFormProps) {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: onVerify,
    onError: (error) => {
      if (getErrorCode(error) === 'invalid_code') setCode('');
    },
  });
  const isCodeRejected = getErrorCode(verification.error) === 'invalid_code';

  function handleCodeChange(newCode: string) {
    if (verification.isPending) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  return (
    <Column gap="lg">
      <IconPlate icon={Mail} size="large" />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Column>
          <Text tone="muted">{t('auth.code.recipient')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </Column>
      </Column>
      <CodeInput value={code} hasError={isCodeRejected} onChange={handleCodeChange} />
      <ErrorNotice error={verification.error} />
      <Column gap="xs">
        <Button
          label={t(verification.isError && !isCodeRejected ? 'common.retry' : 'auth.code.confirm')}
          disabled={code.length < CODE_LENGTH}
          loading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <ResendCodeButton onResend={onResend} />
      </Column>
    </Column>
  );
}
