import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import type { Listing } from '@/lib/api/generated';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { createCorrectionSchema, useListingCorrection } from '@/lib/price/use-listing-correction';

interface CorrectionDialogProps {
  researchId: string;
  listing: Listing;
  onClose(): void;
}

export function CorrectionDialog({ researchId, listing, onClose }: CorrectionDialogProps) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { askingPriceCents, currency, year, mileageKm } = listing;
  const correction = useListingCorrection(researchId);
  const form = useSchemaForm(createCorrectionSchema(locale), {
    askingPriceCents: formatNumber(askingPriceCents / 100, askingPriceCents % 100 ? 2 : 0),
    year: year?.toString() ?? '',
    mileageKm: mileageKm === null ? '' : formatNumber(mileageKm),
  });
  const submitForm = form.handleSubmit((facts) => correction.mutate(facts, { onSuccess: onClose }));

  return (
    <Dialog
      title={t('price.correction.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={correction.error} />
          <Button
            label={t('price.correction.submit')}
            loading={correction.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text tone="muted">{t('price.correction.description')}</Text>
      <FormTextField
        control={form.control}
        name="askingPriceCents"
        label={t('price.facts.price')}
        unit={currency === 'EUR' ? '€' : currency}
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="year"
        label={t('price.correction.year')}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="mileageKm"
        label={t('price.facts.mileage')}
        unit="km"
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
