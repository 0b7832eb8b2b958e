import { groupOffersByPrice } from './offer-groups';

const LOW_OFFER = { adjustedPriceCents: 900_000 };
const MIDDLE_OFFER = { adjustedPriceCents: 1_000_000 };
const HIGH_OFFER = { adjustedPriceCents: 1_100_000 };

it('splits the sorted offers at the asking price', () => {
  expect(groupOffersByPrice([HIGH_OFFER, LOW_OFFER, MIDDLE_OFFER], 1_000_000)).toEqual([
    { name: 'cheaper', offers: [LOW_OFFER] },
    { name: 'notCheaper', offers: [MIDDLE_OFFER, HIGH_OFFER] },
  ]);
});

it('omits an empty group', () => {
  expect(groupOffersByPrice([LOW_OFFER], 1_200_000)).toEqual([
    { name: 'cheaper', offers: [LOW_OFFER] },
  ]);
});
