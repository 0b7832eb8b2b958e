import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormEmailField } from '@/components/forms/form-email-field';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { requestCode } from '@/lib/api/generated';
import { createEmailSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

export function EmailForm() {
  const locale = useLocale();
  const { t } = locale;
  const form = useSchemaForm(z.object({ email: createEmailSchema(locale) }), { email: '' });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode({ body: { email } }),
    onSuccess: (_, email) => router.navigate({ pathname: '/sign-in/code', params: { email } }),
  });
  const submitForm = form.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('auth.title')}
        </Text>
        <Text tone="muted">{t('auth.description')}</Text>
      </Column>
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'auth.sendCode')}
        loading={codeRequest.isPending}
        onPress={submitForm}
      />
      <Row gap="none" justify="center" wrap style={styles.privacy}>
        <Row>
          <Icon icon={ShieldCheck} tone="muted" size="small" />
          <Text variant="caption" tone="muted">
            {t('auth.privacySummary')}
          </Text>
        </Row>
        <TextLink
          label={t('privacy.link')}
          variant="caption"
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ privacy: { columnGap: spacing.sm } });
