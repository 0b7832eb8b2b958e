import { type DriverRow, resendInvitation } from '@/lib/api/generated';
import { Button } from '~/components/ui/button';
import { ErrorNotice } from '~/components/ui/error-notice';
import { Notice } from '~/components/ui/notice';
import { useLocale } from '~/lib/preferences';
import { useAction } from '~/lib/use-action';

export function PendingInvitation({ member }: { member: DriverRow }) {
  const { t, formatDate } = useLocale();
  const resend = useAction(() => resendInvitation({ path: { invitation_id: member.id } }));
  const message = resend.isSuccess
    ? t('fleet.members.sent')
    : t('fleet.members.invitedOn', { date: formatDate(member.invitedAt) });
  return (
    <>
      <div className="row">
        <Notice status="info" message={message} />
        <Button isLoading={resend.isPending} onClick={() => resend.mutate()}>
          {t('fleet.members.resend')}
        </Button>
      </div>
      <ErrorNotice error={resend.error} />
    </>
  );
}
