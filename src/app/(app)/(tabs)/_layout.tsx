import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SquareParking from 'lucide-react-native/icons/square-parking';
import User from 'lucide-react-native/icons/user';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { FloatingTabBar } from '@/components/ui/tab-bar';
import { useLocale } from '@/lib/i18n/use-locale';

const TABS = [
  { route: 'index', name: 'garage', TabIcon: Warehouse },
  { route: 'research', name: 'research', TabIcon: ScanSearch },
  { route: 'parking', name: 'parking', TabIcon: SquareParking },
  { route: 'tools', name: 'tools', TabIcon: Calculator },
  { route: 'account', name: 'account', TabIcon: User },
] as const;

export default function TabsLayout() {
  const { t } = useLocale();
  return (
    <Tabs tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route, name, TabIcon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
