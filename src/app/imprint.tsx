import { VehicleGroupBanner } from '@/components/artwork/vehicle-group-banner';
import { OperatorDetails } from '@/components/legal/operator-details';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

export default function ImprintScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('legal.imprint')}>
      <VehicleGroupBanner title={t('legal.imprintHeadline')}>
        <Text variant="small" tone="onArtwork">
          {t('legal.imprintBasis')}
        </Text>
      </VehicleGroupBanner>
      <OperatorDetails fields={['representative', 'registerEntry', 'vatId', 'phone', 'email']} />
    </Screen>
  );
}
