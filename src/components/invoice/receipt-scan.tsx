import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import { PhotoInput } from '@/components/photo-input/photo-input';
import { AnalysisFailureNotice } from '@/components/research/analysis-failure-notice';
import { CreditConfirmation } from '@/components/research/credit-confirmation';
import { PhotoPrivacyNote } from '@/components/research/photo-privacy-note';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/lib/connectivity';
import { type EntryForm, fillEntryInput } from '@/lib/diary/entry-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildEntryDraft } from '@/lib/invoice/entry-draft';
import { useInvoiceAnalysis } from '@/lib/invoice/use-invoice-analysis';
import { usePickedPhotos } from '@/lib/photo-input/use-picked-photos';
import { getSyncedVehicleId } from '@/lib/research/synced-vehicle';
import { usePaidAction } from '@/lib/research/use-paid-action';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

/** Fills the diary form from photos of an invoice or a fuel receipt. */
export function ReceiptScan({ vehicle, form }: { vehicle: Vehicle; form: EntryForm }) {
  const locale = useLocale();
  const { t } = locale;
  const isOnline = useIsOnline();
  const runPaidAction = usePaidAction();
  const [isOpen, setIsOpen] = useState(false);
  const [photos, setPhotos] = usePickedPhotos();
  const [currency, setCurrency] = useState<string | null>(null);
  const analysis = useInvoiceAnalysis(({ kind, result }) => {
    if (kind !== 'invoice' || !result) return;
    const input = form.getValues();
    const draft = buildEntryDraft(result);
    const filledInput = fillEntryInput(input, { ...draft, note: input.note || draft.note }, locale);
    form.reset(filledInput, { keepDefaultValues: true });
    setPhotos([]);
    setCurrency(result.currency);
  });

  function submitPhotos() {
    setIsOpen(false);
    setCurrency(null);
    analysis.start({ vehicleId: getSyncedVehicleId(vehicle) }, photos);
  }

  const idleLabel = t('research.paidAction', { action: t('invoice.receipt.scan') });
  return (
    <>
      <Button
        label={analysis.isRunning ? t('invoice.receipt.reading') : idleLabel}
        icon={ScanLine}
        variant="secondary"
        disabled={!isOnline}
        loading={analysis.isRunning}
        onPress={() => runPaidAction(() => setIsOpen(true))}
      />
      <AnalysisFailureNotice failure={analysis.failure} />
      {currency === 'EUR' && <Notice status="info" message={t('invoice.receipt.filled')} />}
      {currency !== null && currency !== 'EUR' && (
        <Notice status="warning" message={t('invoice.receipt.foreignCurrency', { currency })} />
      )}
      {isOpen && (
        <Dialog
          title={t('invoice.receipt.scan')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('invoice.receipt.submit')}
              disabled={photos.length === 0}
              onPress={submitPhotos}
            />
          }
        >
          <PhotoInput
            photos={photos}
            onChange={setPhotos}
            placeholder={<Text tone="muted">{t('invoice.receipt.description')}</Text>}
          />
          <PhotoPrivacyNote />
        </Dialog>
      )}
      <CreditConfirmation analysis={analysis} />
    </>
  );
}
