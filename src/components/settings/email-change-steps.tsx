import Bell from 'lucide-react-native/icons/bell';
import MailCheck from 'lucide-react-native/icons/mail-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';

const STEPS = [
  { id: 'code', icon: MailCheck },
  { id: 'notice', icon: Bell },
  { id: 'signOut', icon: TabletSmartphone },
] as const;

export function EmailChangeSteps() {
  const { t } = useLocale();
  return (
    <List>
      {STEPS.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`settings.email.steps.${id}.title`)}
          subtitle={t(`settings.email.steps.${id}.detail`)}
        />
      ))}
    </List>
  );
}
