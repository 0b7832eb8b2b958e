import type { ComparableOffer, Listing, PriceCheckResult, PriceVerdict } from '@/lib/api/generated';
import type { LabelledValue } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import type { ResearchSummary } from '@/lib/research/types';
import { formatPower } from '@/lib/vehicles/profile-facts';
import type { Status } from '@/theme/colors';

const NEGOTIATION_STEPS = ['openingOfferCents', 'targetCents', 'limitCents'] as const;

const VERDICT_STATUSES: Record<PriceVerdict, Status> = {
  bargain: 'success',
  fair: 'neutral',
  too_expensive: 'danger',
};

type PriceWarning = 'suspicious' | 'missingFacts' | 'lowConfidence';

export function getVerdictStatus(result: PriceCheckResult): Status {
  return result.isSuspiciouslyCheap ? 'warning' : VERDICT_STATUSES[result.verdict];
}

export function formatVerdict({ basis, verdict }: PriceCheckResult, { t }: Locale): string {
  return t(`price.verdicts.${basis}.${verdict}`);
}

export function formatPriceDifference(result: PriceCheckResult, locale: Locale): string {
  const { askingPriceCents, currency } = result.listing;
  const differenceCents = askingPriceCents - result.marketPriceCents;
  const direction = differenceCents > 0 ? 'above' : 'below';
  return locale.t(`price.difference.${result.basis}.${differenceCents ? direction : 'equal'}`, {
    amount: locale.formatRoundedMoney(Math.abs(differenceCents), currency),
    offerCount: result.offers.length,
  });
}

/** Omits an unknown year or mileage. */
export function formatYearAndMileage(car: Listing | ComparableOffer, locale: Locale): string {
  const mileage = car.mileageKm !== null && locale.formatMileage(car.mileageKm);
  return [car.year, mileage].filter(Boolean).join(' · ');
}

export function formatCarLine(car: Listing | ComparableOffer, locale: Locale): string {
  return [car.title, formatYearAndMileage(car, locale)].filter(Boolean).join(' · ');
}

export function listWarnings(result: PriceCheckResult): PriceWarning[] {
  const warnings: PriceWarning[] = result.isSuspiciouslyCheap ? ['suspicious'] : [];
  if (result.hasMissingFacts) warnings.push('missingFacts');
  // An AI estimate has a notice of its own.
  else if (result.hasLowConfidence && result.basis === 'offers') warnings.push('lowConfidence');
  return warnings;
}

export function listNegotiationFigures(result: PriceCheckResult, locale: Locale): LabelledValue[] {
  return NEGOTIATION_STEPS.map((step) => ({
    label: locale.t(`price.negotiation.${step}`),
    value: locale.formatRoundedMoney(result.negotiation[step], result.listing.currency),
  }));
}

export function listListingFacts(listing: Listing, locale: Locale): LabelledValue[] {
  const { t } = locale;
  const { mileageKm, powerKw, fuelType, gearbox } = listing;
  const price = locale.formatRoundedMoney(listing.askingPriceCents, listing.currency);
  const facts = [
    ['car', `${listing.make} ${listing.model}`],
    ['price', listing.isNegotiable ? t('price.facts.negotiablePrice', { price }) : price],
    ['year', listing.year?.toString()],
    ['mileage', mileageKm !== null && locale.formatMileage(mileageKm)],
    ['power', powerKw !== null && formatPower(powerKw)],
    ['fuelType', fuelType && t(`vehicles.fuelTypes.${fuelType}`)],
    ['gearbox', gearbox && t(`price.facts.gearboxes.${gearbox}`)],
    ['condition', listing.isDamaged && t('price.facts.damaged')],
  ] as const;
  return facts.flatMap(([name, value]) =>
    value ? { label: t(`price.facts.${name}`), value } : [],
  );
}

export function summarizePriceCheck(result: PriceCheckResult, locale: Locale): ResearchSummary {
  return {
    title: result.listing.title,
    badge: { label: formatVerdict(result, locale), status: getVerdictStatus(result) },
  };
}
