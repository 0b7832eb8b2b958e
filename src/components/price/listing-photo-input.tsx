import { PhotoGuide } from '@/components/photo-input/photo-guide';
import { PhotoInput } from '@/components/photo-input/photo-input';
import { PhotoPrivacyNote } from '@/components/research/photo-privacy-note';
import { useLocale } from '@/lib/i18n/use-locale';
import type { ListingInput } from '@/lib/price/use-listing-input';

import { AdvertDrawing } from './advert-drawing';

export function ListingPhotoInput({ input }: { input: ListingInput }) {
  const { t } = useLocale();
  return (
    <>
      <PhotoInput
        photos={input.photos}
        onChange={input.setPhotos}
        placeholder={
          <PhotoGuide
            title={t('price.input.guide.title')}
            description={t('price.input.guide.description')}
          >
            <AdvertDrawing />
          </PhotoGuide>
        }
      />
      <PhotoPrivacyNote />
    </>
  );
}
