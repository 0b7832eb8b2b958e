import type { InvoiceRating, InvoiceResult, MarketComparison, SumCheck } from '@/lib/api/generated';
import { formatFuelQuantity } from '@/lib/diary/format-entry';
import type { LabelledValue } from '@/lib/documents/document';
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

export function buildComparisonBadge(comparison: MarketComparison, locale: Locale) {
  const badge = buildRatingBadge(comparison.level, locale);
  if (comparison.level !== 'high') return badge;
  const amount = locale.formatMoney(comparison.amountCents - comparison.marketRange.maxCents);
  return { ...badge, label: locale.t('invoice.aboveRange', { amount }) };
}

export function listFuelFigures(
  { fuel, currency }: Pick<InvoiceResult, 'fuel' | 'currency'>,
  locale: Locale,
): LabelledValue[] {
  if (!fuel) return [];
  const { t } = locale;
  const unitPrice = locale.formatNumber(fuel.amountCents / 100 / fuel.quantity, 3);
  const priceUnit = `${currency === 'EUR' ? '€' : currency}/${t(`diary.units.${fuel.unit}`)}`;
  return [
    { label: t('invoice.quantity'), value: formatFuelQuantity(fuel.quantity, fuel.unit, locale) },
    { label: t('invoice.unitPrice'), value: `${unitPrice}\u00a0${priceUnit}` },
  ];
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
  const name = locale.t(`invoice.sums.${check.type}`);
  return locale.t(`invoice.sums.${outcome}`, { name, stated, expected });
}
