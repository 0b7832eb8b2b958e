import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/lib/auth/use-account';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function LapsedNotice() {
  const { t } = useLocale();
  const accountId = useAccount().id;
  const organization = useOrganization();
  if (!organization?.isLapsed) return null;
  return (
    <Notice
      status="warning"
      title={t('fleet.lapsed.title')}
      message={t(`fleet.lapsed.${organization.role}`)}
    >
      {organization.ownerId === accountId && (
        <Button
          label={t('fleet.lapsed.renew')}
          variant="secondary"
          compact
          onPress={() => router.navigate('/credits?plan=business')}
        />
      )}
    </Notice>
  );
}
