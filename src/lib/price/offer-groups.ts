/** Splits offers at the asking price, each group in ascending order. An empty group is omitted. */
export function groupOffersByPrice<Offer extends { adjustedPriceCents: number }>(
  offers: Offer[],
  askingPriceCents: number,
) {
  const sortedOffers = [...offers].sort((a, b) => a.adjustedPriceCents - b.adjustedPriceCents);
  const cheaperOffers = sortedOffers.filter((offer) => offer.adjustedPriceCents < askingPriceCents);
  const groups = [
    { name: 'cheaper', offers: cheaperOffers },
    { name: 'notCheaper', offers: sortedOffers.slice(cheaperOffers.length) },
  ] as const;
  return groups.filter((group) => group.offers.length > 0);
}
