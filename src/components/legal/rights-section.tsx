import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';

const RIGHTS = [
  { id: 'access', icon: Eye },
  { id: 'erasure', icon: Pencil },
  { id: 'objection', icon: Hand },
  { id: 'complaint', icon: Scale },
] as const;

export function RightsSection() {
  const { t } = useLocale();
  return (
    <Section title={t('privacy.rightsTitle')} gap="none">
      <List>
        {RIGHTS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`privacy.rights.${id}.title`)}
            subtitle={t(`privacy.rights.${id}.details`)}
          />
        ))}
      </List>
    </Section>
  );
}
