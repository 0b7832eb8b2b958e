import type { ComparableOffer, PriceCheckResult } from '@/lib/api/generated';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';

import {
  formatCarLine,
  formatPriceDifference,
  formatVerdict,
  listListingFacts,
  listNegotiationFigures,
  listWarnings,
} from './presentation';

function buildVerdictBlocks(result: PriceCheckResult, locale: Locale): DocumentBlock[] {
  const { t, formatRoundedMoney } = locale;
  const { askingPriceCents, currency } = result.listing;
  const notices = listWarnings(result).map(
    (warning) =>
      `${t(`price.warnings.${warning}.title`)}. ${t(`price.warnings.${warning}.message`)}`,
  );
  if (result.basis === 'ai_estimate') notices.push(t('price.estimateNotice'));
  return [
    { type: 'heading', text: formatVerdict(result, locale) },
    {
      type: 'figures',
      items: [
        { label: t('price.facts.price'), value: formatRoundedMoney(askingPriceCents, currency) },
        {
          label: t(`price.marketPrice.${result.basis}`),
          value: formatRoundedMoney(result.marketPriceCents, currency),
        },
      ],
    },
    { type: 'paragraph', text: formatPriceDifference(result, locale) },
    ...notices.map((text): DocumentBlock => ({ type: 'notice', text })),
  ];
}

function buildOfferBlocks(offers: ComparableOffer[], locale: Locale): DocumentBlock[] {
  const { t, formatRoundedMoney } = locale;
  return [
    { type: 'heading', text: t('price.comparison.listTitle') },
    {
      type: 'table',
      columns: [
        { label: t('price.comparison.offer'), content: 'text' },
        { label: t('price.facts.price'), content: 'number' },
        { label: t('price.comparison.adjusted'), content: 'number' },
      ],
      rows: offers.map((offer) => [
        `${formatCarLine(offer, locale)} · ${offer.portalName}`,
        formatRoundedMoney(offer.priceCents),
        formatRoundedMoney(offer.adjustedPriceCents),
      ]),
    },
    { type: 'paragraph', text: t('price.comparison.adjustedHint') },
  ];
}

export function buildPriceDocument(
  result: PriceCheckResult,
  checkedAt: string,
  locale: Locale,
): ShareableDocument {
  const { t } = locale;
  const { listing, offers } = result;
  const blocks: DocumentBlock[] = [
    ...buildVerdictBlocks(result, locale),
    { type: 'heading', text: t('price.reasoning') },
    { type: 'list', items: result.reasoning },
    { type: 'heading', text: t('price.negotiation.title') },
    { type: 'figures', items: listNegotiationFigures(result, locale) },
    { type: 'heading', text: t('price.questions') },
    { type: 'list', items: result.sellerQuestions },
    { type: 'heading', text: t('price.facts.title') },
    { type: 'facts', items: listListingFacts(listing, locale) },
  ];
  if (listing.url) blocks.push({ type: 'paragraph', text: listing.url });
  if (offers.length > 0) blocks.push(...buildOfferBlocks(offers, locale));
  return {
    title: `${t('research.kinds.price')}: ${listing.make} ${listing.model}`,
    subtitle: `${formatCarLine(listing, locale)} · ${locale.formatDate(checkedAt)}`,
    blocks,
  };
}
