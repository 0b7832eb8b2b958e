import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { correctListing, type ListingCorrection } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast-store';
import {
  createAmountCentsSchema,
  createMileageSchema,
  makeOptional,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';
import { useLocale } from '@/lib/i18n/use-locale';
import { useStoreResearch } from '@/lib/research/use-research';
import { createMakeModelYearSchema } from '@/lib/vehicle-names/make-model-year';

import { formatVerdict } from './presentation';

// The server enforces the same limit.
const MIN_PRICE_EUROS = 100;
// A correction can repeat the search and the AI call.
const CORRECTION_TIMEOUT_MS = 50_000;

export function createCorrectionSchema(locale: Locale) {
  return z.object({
    askingPriceCents: createAmountCentsSchema(locale, MIN_PRICE_EUROS),
    year: makeOptional(createMakeModelYearSchema(locale).shape.year),
    mileageKm: makeOptional(createMileageSchema(locale)),
  });
}

export function useListingCorrection(researchId: string) {
  const locale = useLocale();
  const storeResearch = useStoreResearch();
  return useMutation({
    mutationFn: (body: ListingCorrection) =>
      correctListing({ path: { research_id: researchId }, body, timeout: CORRECTION_TIMEOUT_MS }),
    onSuccess: ({ data: research }) => {
      storeResearch(research);
      playSuccessHaptic();
      if (!research.result) return;
      const verdict = formatVerdict(research.result, locale);
      showToast(locale.t('price.correction.done', { verdict }));
    },
  });
}
