import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';

export function DataSection() {
  const { t } = useLocale();
  return (
    <Section title={t('settings.sections.data')}>
      <List bordered>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={Download}
          title={t('settings.export.title')}
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon={UserX}
          iconStatus="danger"
          title={t('settings.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </List>
    </Section>
  );
}
