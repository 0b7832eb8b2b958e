import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { type CodeRequest, requestCode } from '@/lib/api/generated';
import { createEmailSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { Button } from '~/components/ui/button';
import { ErrorNotice } from '~/components/ui/error-notice';
import { FormField } from '~/components/ui/form-field';
import { Notice } from '~/components/ui/notice';
import { useLocale } from '~/lib/preferences';
import { useSessionStore } from '~/lib/session';

export function EmailForm({ onCodeSent }: { onCodeSent(email: string): void }) {
  const locale = useLocale();
  const { t } = locale;
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const form = useSchemaForm(z.object({ email: createEmailSchema(locale) }), { email: '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: CodeRequest) => requestCode({ body }),
    onSuccess: (_, { email }) => onCodeSent(email),
  });

  return (
    <form noValidate className="stack" onSubmit={form.handleSubmit((values) => mutate(values))}>
      <h1>{t('dashboard.signIn.title')}</h1>
      <p className="muted">{t('dashboard.signIn.description')}</p>
      {hasExpired && <Notice status="info" message={t('errors.invalid_token')} />}
      <FormField
        control={form.control}
        name="email"
        type="email"
        autoComplete="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
      />
      <ErrorNotice error={error} />
      <Button type="submit" variant="primary" isLoading={isPending}>
        {t('auth.sendCode')}
      </Button>
    </form>
  );
}
