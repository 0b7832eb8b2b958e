import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/lib/i18n/use-locale';
import { type ListingInput, MAX_LISTING_TEXT_LENGTH } from '@/lib/price/use-listing-input';

import { PasteButton } from './paste-button';

export function AdvertTextInput({ input }: { input: ListingInput }) {
  const { t } = useLocale();
  return (
    <>
      <TextField
        label={t('price.input.text')}
        placeholder={t('price.input.textPlaceholder')}
        hint={t('price.input.textHint')}
        value={input.advertText}
        onChangeText={input.setAdvertText}
        maxLength={MAX_LISTING_TEXT_LENGTH}
        multiline
      />
      <PasteButton variant="secondary" onPaste={input.setAdvertText} />
    </>
  );
}
