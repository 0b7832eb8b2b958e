import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';

export function AccountIdentity() {
  const { t } = useLocale();
  const { email } = useAccount();
  return (
    <Row gap="md">
      <Avatar name={email} />
      <Column grow>
        <Text variant="small" tone="muted">
          {t('account.signedInAs')}
        </Text>
        <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Column>
    </Row>
  );
}
