import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Scale from 'lucide-react-native/icons/scale';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';

export function AboutSection() {
  const { t } = useLocale();
  return (
    <Section title={t('settings.sections.about')}>
      <List bordered>
        <ListRow
          icon={Scale}
          title={t('legal.imprint')}
          onPress={() => router.navigate('/imprint')}
        />
        <ListRow
          icon={Database}
          title={t('legal.sourcesTitle')}
          onPress={() => router.navigate('/settings/sources')}
        />
      </List>
    </Section>
  );
}
