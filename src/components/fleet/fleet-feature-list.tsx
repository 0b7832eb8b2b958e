import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';

const FEATURES = [
  { name: 'drivers', titleKey: 'fleet.members.title', icon: Users },
  { name: 'trips', titleKey: 'trips.title', icon: Route },
  { name: 'damages', titleKey: 'damages.title', icon: TriangleAlert },
  { name: 'costs', titleKey: 'fleet.offer.costsTitle', icon: ChartColumn },
  { name: 'audits', titleKey: 'audits.title', icon: ClipboardCheck },
] as const;

export function FleetFeatureList() {
  const { t } = useLocale();
  return (
    <List>
      {FEATURES.map(({ name, titleKey, icon }) => (
        <ListRow key={name} icon={icon} title={t(titleKey)} subtitle={t(`fleet.offer.${name}`)} />
      ))}
    </List>
  );
}
