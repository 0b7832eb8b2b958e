import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/lib/auth/use-account';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

import { OwnedFleetNotice } from './owned-fleet-notice';

export function FleetDeletionNotice() {
  const { t } = useLocale();
  const account = useAccount();
  const organization = useOrganization();
  if (!organization) return null;

  const { name, ownerId } = organization;
  if (ownerId === account.id) return <OwnedFleetNotice name={name} />;
  return (
    <Notice
      title={t('settings.deletion.member.title', { name })}
      message={t('settings.deletion.member.message')}
    />
  );
}
