import Camera from 'lucide-react-native/icons/camera';

import { AdvertTextInput } from '@/components/price/advert-text-input';
import { LinkInput } from '@/components/price/link-input';
import { ListingPhotoInput } from '@/components/price/listing-photo-input';
import { AnalysisScreen } from '@/components/research/analysis-screen';
import { OutlineSection } from '@/components/research/outline-section';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { checkPrice } from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';
import { useLocale } from '@/lib/i18n/use-locale';
import { LISTING_SOURCES, useListingInput } from '@/lib/price/use-listing-input';
import { useAnalysis } from '@/lib/research/use-analysis';

export default function PriceCheckScreen() {
  const { t } = useLocale();
  const input = useListingInput();
  const analysis = useAnalysis<{ listingText: string }>({
    kind: 'price',
    send: (body) => checkPrice({ body, ...multipartOptions }),
  });
  const { listingText, photos } = input.submission;
  const canTryPhoto = analysis.failure?.code === 'listing_unreadable' && photos.length === 0;

  function selectSource(source: typeof input.source) {
    analysis.clearFailure();
    input.setSource(source);
  }

  return (
    <AnalysisScreen
      analysis={analysis}
      submitLabel={t('price.input.submit')}
      canSubmit={input.canSubmit}
      onSubmit={() => analysis.start({ listingText }, photos)}
      failureActions={
        canTryPhoto && (
          <Button
            label={t('price.input.usePhoto')}
            icon={Camera}
            compact
            onPress={() => selectSource('photo')}
          />
        )
      }
    >
      <SegmentedControl
        label={t('price.input.source')}
        options={LISTING_SOURCES.map((value) => ({
          value,
          label: t(`price.input.sources.${value}`),
        }))}
        value={input.source}
        onChange={selectSource}
      />
      {input.source === 'link' && <LinkInput input={input} />}
      {input.source === 'photo' && <ListingPhotoInput input={input} />}
      {input.source === 'text' && <AdvertTextInput input={input} />}
      <OutlineSection kind="price" />
    </AnalysisScreen>
  );
}
