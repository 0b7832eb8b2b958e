import Link from 'lucide-react-native/icons/link';

import { PhotoInput } from '@/components/photo-input/photo-input';
import { PhotoPrivacyNote } from '@/components/research/photo-privacy-note';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { type ListingInput, MAX_LISTING_TEXT_LENGTH } from '@/lib/price/use-listing-input';

import { AdvertBanner } from './advert-banner';
import { PasteButton } from './paste-button';

export function LinkInput({ input }: { input: ListingInput }) {
  const { t } = useLocale();
  const status = input.linkInspection?.status ?? 'no_link';
  const portal = input.linkInspection?.portalName ?? '';
  return (
    <>
      <TextField
        label={t('price.input.link')}
        placeholder={t('price.input.linkPlaceholder')}
        hint={status === 'no_link' ? t('price.input.linkStatus.no_link') : undefined}
        value={input.linkText}
        onChangeText={input.setLinkText}
        maxLength={MAX_LISTING_TEXT_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <PasteButton
            variant="plain"
            onPaste={(text) => input.setLinkText(text.replace(/\s+/g, ' '))}
          />
        }
      />
      {status !== 'no_link' && status !== 'refused' && (
        <Notice
          status={status === 'readable' ? 'neutral' : 'warning'}
          icon={Link}
          message={t(`price.input.linkStatus.${status}`, { portal })}
        />
      )}
      {status === 'refused' ? (
        <>
          <AdvertBanner
            title={t('price.input.refused.title', { portal })}
            description={t('price.input.refused.message')}
          />
          <PhotoInput
            photos={input.photos}
            onChange={input.setPhotos}
            placeholder={<Text variant="small">{t('price.input.guide.description')}</Text>}
          />
          <PhotoPrivacyNote />
        </>
      ) : (
        <AdvertBanner
          title={t('price.input.portals.title')}
          description={t('price.input.portals.description')}
        />
      )}
    </>
  );
}
