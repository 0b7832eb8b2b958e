import type { InvoiceResult } from '@/lib/api/generated';
import type { EntryDraft } from '@/lib/diary/entry-draft';

export function buildEntryDraft(result: InvoiceResult): EntryDraft {
  const { category, date, mileageKm, currency, totalCents, fuel, title, issuer } = result;
  return {
    category,
    date,
    mileageKm,
    // The diary holds euros only.
    amountCents: currency === 'EUR' ? (fuel?.amountCents ?? totalCents) : null,
    note: [...new Set([title, issuer])].filter(Boolean).join(' · '),
    fuelUnit: fuel?.unit ?? null,
    fuelQuantity: fuel?.quantity ?? null,
  };
}
