import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';

import { LanguageRow } from './language-row';

export function GeneralSection() {
  const { t } = useLocale();
  const { email } = useAccount();
  return (
    <Section title={t('settings.sections.general')}>
      <List bordered>
        <ListRow
          icon={AtSign}
          title={t('settings.email.title')}
          subtitle={email}
          onPress={() => router.navigate('/settings/email')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <LanguageRow />
      </List>
    </Section>
  );
}
