import type { InvoiceRating, InvoiceResult, SumCheck } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';
import { formatCostRange } from '@/lib/research/format-cost-range';
import type { ResearchSummary } from '@/lib/research/types';
import type { Status } from '@/theme/colors';

const RATING_STATUSES: Record<InvoiceRating, Status> = {
  low: 'success',
  fair: 'neutral',
  questionable: 'warning',
  high: 'danger',
};

export function buildRatingBadge(rating: InvoiceRating, { t }: Locale) {
  return { label: t(`invoice.ratings.${rating}`), status: RATING_STATUSES[rating] };
}

export function summarizeInvoice(result: InvoiceResult, locale: Locale): ResearchSummary {
  const badge = result.rating ? buildRatingBadge(result.rating, locale) : undefined;
  return { title: result.title, badge };
}

export function formatInvoiceFacts(result: InvoiceResult, { formatDate }: Locale): string {
  const facts = [result.title, result.issuer, result.date && formatDate(result.date)];
  return [...new Set(facts)].filter(Boolean).join(' · ');
}

/** States why the invoice has its rating, from the computed figures. */
export function explainRating(result: InvoiceResult, locale: Locale): string {
  const { t } = locale;
  const { comparison, lines, hourlyRate, sumChecks } = result;
  const highLineCount = lines.filter((line) => line.comparison?.level === 'high').length;
  const sentences = [
    comparison
      ? t(`invoice.explanation.${comparison.level}`, {
          range: formatCostRange(comparison.marketRange, locale),
        })
      : t('invoice.explanation.unrated'),
    highLineCount > 0 && t('invoice.explanation.highLines', { count: highLineCount }),
    hourlyRate?.comparison.level === 'high' && t('invoice.explanation.highRate'),
    sumChecks.some((check) => !check.isCorrect) && t('invoice.explanation.wrongSum'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function formatSumCheck(check: SumCheck, currency: string, locale: Locale): string {
  const stated = locale.formatMoney(check.statedCents, currency);
  const expected = locale.formatMoney(check.expectedCents, currency);
  const outcome = check.isCorrect ? 'correct' : 'incorrect';
  return locale.t(`invoice.sums.${outcome}`, { stated, expected });
}
