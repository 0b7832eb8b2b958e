import { useMutation } from '@tanstack/react-query';
import { type SubmitEvent, useState } from 'react';

import { requestCode, verifyCode } from '@/lib/api/generated';
import { Button } from '~/components/ui/button';
import { ErrorNotice } from '~/components/ui/error-notice';
import { Notice } from '~/components/ui/notice';
import { useLocale } from '~/lib/preferences';
import { storeCredentials } from '~/lib/session';

const CODE_LENGTH = 6;

export function CodeForm({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: () => verifyCode({ body: { email, code } }),
    onSuccess: ({ data }) => storeCredentials(data),
  });
  const resend = useMutation({
    mutationFn: () => requestCode({ body: { email } }),
    onMutate: verification.reset,
  });

  function submitCode(event: SubmitEvent) {
    event.preventDefault();
    resend.reset();
    verification.mutate();
  }

  return (
    <form className="stack" onSubmit={submitCode}>
      <h1>{t('auth.code.title')}</h1>
      <p className="muted">{t('auth.code.description', { email })}</p>
      <label className="field">
        {t('auth.code.label')}
        <input
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          className="code-input figure"
          value={code}
          onChange={(event) => setCode(event.target.value.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        />
      </label>
      <ErrorNotice error={verification.error ?? resend.error} />
      {resend.isSuccess && <Notice status="info" message={t('auth.code.resent')} />}
      <Button
        type="submit"
        variant="primary"
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
      >
        {t('auth.code.confirm')}
      </Button>
      <div className="field-row">
        <Button variant="ghost" onClick={onBack}>
          {t('common.back')}
        </Button>
        <Button variant="ghost" isLoading={resend.isPending} onClick={() => resend.mutate()}>
          {t('auth.code.resend')}
        </Button>
      </div>
    </form>
  );
}
