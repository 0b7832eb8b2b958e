import Mail from 'lucide-react-native/icons/mail';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { type FleetMember, resendInvitation } from '@/lib/api/generated';
import { showErrorToast, showToast } from '@/lib/feedback/toast-store';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useLocale } from '@/lib/i18n/use-locale';

export function PendingInvitationNotice({ member }: { member: FleetMember }) {
  const { t, formatDate } = useLocale();
  const resend = useFleetMutation(() => resendInvitation({ path: { invitation_id: member.id } }));
  const callbacks = {
    onSuccess: () => showToast(t('fleet.members.sent')),
    onError: showErrorToast,
  };
  return (
    <Notice
      status="info"
      icon={Mail}
      message={t('fleet.members.invitedOn', { date: formatDate(member.invitedAt) })}
    >
      <Button
        label={t('fleet.members.resend')}
        variant="secondary"
        compact
        loading={resend.isPending}
        onPress={() => resend.mutate(undefined, callbacks)}
      />
    </Notice>
  );
}
