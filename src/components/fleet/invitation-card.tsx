import MailOpen from 'lucide-react-native/icons/mail-open';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconPlate } from '@/components/ui/icon-plate';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { acceptInvitation, declineInvitation, type ReceivedInvitation } from '@/lib/api/generated';
import { useGarageScope } from '@/lib/fleet/garage-scope';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useLocale } from '@/lib/i18n/use-locale';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useLocale();
  const { setScope } = useGarageScope();
  const path = { invitation_id: invitation.id };
  const decline = useFleetMutation(() => declineInvitation({ path }));
  const accept = useFleetMutation(async () => {
    await acceptInvitation({ path });
    setScope('fleet');
  });
  return (
    <Panel gap="md">
      <Row gap="md">
        <IconPlate icon={MailOpen} status="info" />
        <Text role="heading" variant="bodyStrong" grow>
          {t('fleet.invitation.title', { name: invitation.organizationName })}
        </Text>
      </Row>
      <Text variant="small" tone="muted">
        {t(`fleet.invitation.${invitation.role}`)}
      </Text>
      <ErrorNotice error={accept.error ?? decline.error} />
      <Row>
        <Button
          label={t('fleet.invitation.decline')}
          variant="secondary"
          compact
          grow
          loading={decline.isPending}
          disabled={accept.isPending}
          onPress={() => decline.mutate()}
        />
        <Button
          label={t('fleet.invitation.accept')}
          compact
          grow
          loading={accept.isPending}
          disabled={decline.isPending}
          onPress={() => accept.mutate()}
        />
      </Row>
    </Panel>
  );
}
