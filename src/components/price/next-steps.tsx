import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { Badge } from '@/components/ui/badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Listing } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openWebPage } from '@/lib/links';
import { openRecallCheck } from '@/lib/recalls/navigation';
import { openVehicleForm } from '@/lib/vehicles/vehicle-draft';

function checkRecalls({ make, model, year }: Listing): void {
  if (year === null) router.push({ pathname: '/recalls', params: { make, model } });
  else openRecallCheck({ make, model, year });
}

function addToGarage({ make, model, year, mileageKm, powerKw, fuelType }: Listing): void {
  openVehicleForm({ values: { make, model, year, mileageKm, powerKw, fuelType } });
}

export function NextSteps({ listing }: { listing: Listing }) {
  const { t } = useLocale();
  const { url } = listing;
  return (
    <Section title={t('price.nextSteps.title')} gap="none">
      <List>
        <ListRow
          icon={ShieldAlert}
          title={t('recalls.title')}
          trailing={<Badge label={t('recalls.free')} status="success" />}
          onPress={() => checkRecalls(listing)}
        />
        {url !== null && (
          <ListRow
            icon={ExternalLink}
            title={t('price.nextSteps.openListing')}
            subtitle={listing.portalName}
            onPress={() => openWebPage(url)}
          />
        )}
        <ListRow
          icon={Warehouse}
          title={t('price.nextSteps.addToGarage')}
          onPress={() => addToGarage(listing)}
        />
      </List>
    </Section>
  );
}
