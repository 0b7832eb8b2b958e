import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';

import { InvitationCards } from './invitation-cards';

const FEATURES = [
  { name: 'drivers', titleKey: 'fleet.members.title', icon: Users },
  { name: 'trips', titleKey: 'trips.title', icon: Route },
  { name: 'damages', titleKey: 'damages.title', icon: TriangleAlert },
  { name: 'costs', titleKey: 'fleet.offer.costsTitle', icon: ChartColumn },
  { name: 'audits', titleKey: 'audits.title', icon: ClipboardCheck },
] as const;

export function FleetOfferScreen() {
  const { t } = useLocale();
  const { email } = useAccount();
  return (
    <Screen
      title={t('fleet.title')}
      width="wide"
      footer={
        <Button
          label={t('fleet.showPlans')}
          onPress={() => router.push('/credits?plan=business')}
        />
      }
    >
      <SplitLayout
        primary={
          <>
            <InvitationCards />
            <VehicleGroupBanner title={t('fleet.offer.title')}>
              <Text variant="small" tone="onArtwork">
                {t('fleet.offer.description')}
              </Text>
            </VehicleGroupBanner>
          </>
        }
        secondary={
          <>
            <List>
              {FEATURES.map(({ name, titleKey, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(titleKey)}
                  subtitle={t(`fleet.offer.${name}`)}
                />
              ))}
            </List>
            <Notice message={t('fleet.offer.driverHint', { email })} />
          </>
        }
      />
    </Screen>
  );
}
