import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { z } from 'zod';

import { AccountIdentity } from '@/components/account/account-identity';
import { FormEmailField } from '@/components/forms/form-email-field';
import { EmailChangeSteps } from '@/components/settings/email-change-steps';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { requestEmailChangeCode } from '@/lib/api/generated';
import { useAccount } from '@/lib/auth/use-account';
import { createEmailSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';

export default function ChangeEmailScreen() {
  const locale = useLocale();
  const { t } = locale;
  const account = useAccount();
  const emailSchema = createEmailSchema(locale).refine(
    (email) => email !== account.email,
    t('errors.email_unchanged'),
  );
  const form = useSchemaForm(z.object({ email: emailSchema }), { email: '' });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestEmailChangeCode({ body: { email } }),
    onSuccess: (_, email) =>
      router.navigate({ pathname: '/settings/email-code', params: { email } }),
  });
  const submitForm = form.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <Screen
      title={t('settings.email.title')}
      footer={
        <Button label={t('auth.sendCode')} loading={codeRequest.isPending} onPress={submitForm} />
      }
    >
      <AccountIdentity />
      <FormEmailField
        control={form.control}
        name="email"
        label={t('settings.email.newAddress')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={codeRequest.error} />
      <EmailChangeSteps />
    </Screen>
  );
}
