import Mail from 'lucide-react-native/icons/mail';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/api/errors';
import type { LegalDetails } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { useLegalDetails } from '@/lib/legal/use-legal-details';
import { composeEmail } from '@/lib/links';

type LabelledField = Exclude<keyof LegalDetails, 'operatorName' | 'address'>;

/** Shows the operator's name and address, and those of fields that are configured. */
export function OperatorDetails({ fields }: { fields: LabelledField[] }) {
  const { t } = useLocale();
  const { data: details, error, refetch } = useLegalDetails();

  if (!details && error) {
    return (
      <Notice title={t('common.loadFailed')} message={getErrorMessage(error, t)}>
        <Button label={t('common.retry')} variant="secondary" compact onPress={refetch} />
      </Notice>
    );
  }
  if (!details) return <Skeleton heights={[320]} />;
  if (!details.operatorName) return <Notice message={t('legal.notConfigured')} />;

  const { email } = details;
  return (
    <Panel gap="md">
      <Column>
        <Text variant="heading" selectable>
          {details.operatorName}
        </Text>
        <Text tone="muted" selectable>
          {details.address}
        </Text>
      </Column>
      {fields
        .filter((field) => details[field])
        .map((field) => (
          <Column key={field}>
            <Text variant="caption" tone="muted">
              {t(`legal.fields.${field}`)}
            </Text>
            <Text selectable>{details[field]}</Text>
          </Column>
        ))}
      {!!email && (
        <Button
          label={t('legal.writeEmail')}
          icon={Mail}
          variant="secondary"
          compact
          onPress={() => composeEmail(email)}
        />
      )}
    </Panel>
  );
}
