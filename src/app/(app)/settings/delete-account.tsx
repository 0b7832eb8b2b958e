import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import UserX from 'lucide-react-native/icons/user-x';

import { DeleteAccountButton } from '@/components/settings/delete-account-button';
import { DeletedDataList } from '@/components/settings/deleted-data-list';
import { FleetDeletionNotice } from '@/components/settings/fleet-deletion-notice';
import { Button } from '@/components/ui/button';
import { ResultHeadline } from '@/components/ui/result-headline';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/lib/i18n/use-locale';

export default function DeleteAccountScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('settings.deletion.title')} footer={<DeleteAccountButton />}>
      <ResultHeadline
        icon={UserX}
        status="danger"
        title={t('settings.deletion.headline')}
        subtitle={t('settings.deletion.description')}
      />
      <FleetDeletionNotice />
      <DeletedDataList />
      <Button
        label={t('settings.deletion.exportFirst')}
        icon={Download}
        variant="secondary"
        onPress={() => router.navigate('/settings/export')}
      />
    </Screen>
  );
}
