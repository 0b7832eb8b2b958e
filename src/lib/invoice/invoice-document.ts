import type { InvoiceResult } from '@/lib/api/generated';
import { buildListSection } from '@/lib/documents/blocks';
import type { DocumentBlock, LabelledValue, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { formatCostRange } from '@/lib/research/format-cost-range';

import { explainRating, formatInvoiceFacts, formatSumCheck, listFuelFigures } from './presentation';

function buildFigures(result: InvoiceResult, locale: Locale): LabelledValue[] {
  const { t, formatMoney } = locale;
  const { totalCents, currency, rating, hourlyRate } = result;
  const figures = [
    { label: t('invoice.sums.total'), value: formatMoney(totalCents, currency) },
    ...listFuelFigures(result, locale),
    rating && { label: t('invoice.rating'), value: t(`invoice.ratings.${rating}`) },
    hourlyRate && {
      label: t('invoice.hourlyRate.title'),
      value: formatMoney(hourlyRate.comparison.amountCents),
    },
  ];
  return figures.filter((figure) => figure !== null);
}

function buildLineBlock({ lines, currency }: InvoiceResult, locale: Locale): DocumentBlock {
  const { t, formatMoney } = locale;
  if (lines.every((line) => !line.comparison)) {
    const items = lines.map(({ description, grossCents }) => ({
      label: description,
      value: formatMoney(grossCents, currency),
    }));
    return { type: 'facts', items };
  }
  return {
    type: 'table',
    columns: [
      { label: t('invoice.line'), content: 'text' },
      { label: t('invoice.charged'), content: 'number' },
      { label: t('invoice.marketRange'), content: 'number' },
      { label: t('invoice.rating'), content: 'shortText' },
    ],
    rows: lines.map(({ description, grossCents, comparison }) => [
      description,
      formatMoney(grossCents, currency),
      comparison ? formatCostRange(comparison.marketRange, locale) : '',
      comparison ? t(`invoice.ratings.${comparison.level}`) : '',
    ]),
  };
}

export function buildInvoiceDocument(result: InvoiceResult, locale: Locale): ShareableDocument {
  const { t } = locale;
  const sumChecks = result.sumChecks.map((check) => formatSumCheck(check, result.currency, locale));
  return {
    title: t('research.kinds.invoice'),
    subtitle: formatInvoiceFacts(result, locale),
    blocks: [
      { type: 'figures', items: buildFigures(result, locale) },
      { type: 'paragraph', text: explainRating(result, locale) },
      buildLineBlock(result, locale),
      ...buildListSection(t('invoice.sums.title'), sumChecks),
      ...buildListSection(t('invoice.questions'), result.questions),
      { type: 'notice', text: t('invoice.disclaimer') },
    ],
  };
}
