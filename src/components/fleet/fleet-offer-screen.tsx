import { router } from 'expo-router';

import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { Button } from '@/components/ui/button';
import { DetailScreen } from '@/components/ui/detail-screen';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';

import { FleetFeatureList } from './fleet-feature-list';
import { InvitationCards } from './invitation-cards';

export function FleetOfferScreen() {
  const { t } = useLocale();
  const { email } = useAccount();
  return (
    <DetailScreen
      title={t('fleet.title')}

      footer={
        <Button
          label={t('fleet.showPlans')}
          onPress={() => router.navigate('/credits?plan=business')}
        />
      }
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
          <FleetFeatureList />
          <Notice message={t('fleet.offer.driverHint', { email })} />
        </>
      }
    />
  );
}
