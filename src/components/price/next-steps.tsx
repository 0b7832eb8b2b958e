import ExternalLink from 'lucide-react-native/icons/external-link';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { ModelChecks } from '@/components/research/model-checks';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Listing } from '@/lib/api/generated';
import type { Translate } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/i18n/use-locale';
import { openWebPage } from '@/lib/links';
import { openVehicleForm } from '@/lib/vehicles/vehicle-draft';

function formatEngine({ fuelType, powerKw }: Listing, t: Translate): string {
  const fuelName = fuelType && t(`vehicles.fuelTypes.${fuelType}`);
  return [fuelName, powerKw && `${powerKw} kW`].filter(Boolean).join(' ');
}

function addToGarage({ make, model, year, mileageKm, powerKw, fuelType }: Listing): void {
  openVehicleForm({ values: { make, model, year, mileageKm, powerKw, fuelType } });
}

export function NextSteps({ listing }: { listing: Listing }) {
  const { t } = useLocale();
  const { url } = listing;
  return (
    <Section title={t('price.nextSteps.title')} gap="none">
      <ModelChecks car={{ ...listing, engine: formatEngine(listing, t) }}>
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
      </ModelChecks>
    </Section>
  );
}
