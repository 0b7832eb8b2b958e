import {
  calculateCentsPerKm,
  calculateDistanceKm,
  type MonthlyCost,
  sumByCategory,
  sumByGroup,
} from './cost-summary';

const TODAY = '2027-01-09';
const LAST_12_MONTHS = { firstMonth: '2026-02', lastMonth: '2027-01' };

function buildReading(month: string, mileageKm: number | null): MonthlyCost {
  return {
    month,
    category: 'fuel',
    amountCents: 0,
    minMileageKm: mileageKm,
    maxMileageKm: mileageKm,
  };
}

it('lists the category sums with the most expensive first', () => {
  const categoryCosts = sumByCategory([
    { category: 'fuel', amountCents: 6000 },
    { category: 'repair', amountCents: 102_015 },
    { category: 'repair', amountCents: 3899 },
  ]);

  expect(categoryCosts).toEqual([
    { category: 'repair', amountCents: 105_914 },
    { category: 'fuel', amountCents: 6000 },
  ]);
});

it('charts insurance and tax apart from workshop costs', () => {
  const groupCosts = sumByGroup([
    { category: 'insurance', amountCents: 48_000 },
    { category: 'tax', amountCents: 12_000 },
    { category: 'repair', amountCents: 30_000 },
  ]);

  expect(groupCosts).toEqual([
    { group: 'workshop', amountCents: 30_000 },
    { group: 'other', amountCents: 60_000 },
  ]);
});

it.each([
  [6000, 500, 12],
  [6000, 0, null],
  [2430, 760_800, null],
  [-6000, 500, null],
])('rates %i cents over %i km at %s cents per km', (amountCents, distanceKm, expected) => {
  expect(calculateCentsPerKm([{ category: 'fuel', amountCents }], distanceKm)).toBe(expected);
});

describe('calculateDistanceKm', () => {
  it('starts at the last reading of the month before the range', () => {
    const costs = [buildReading('2026-01', 70_000), buildReading('2026-09', 79_000)];

    expect(calculateDistanceKm(costs, LAST_12_MONTHS, null, TODAY)).toBe(9000);
  });

  it('ignores readings from long before the range', () => {
    const costs = [
      buildReading('2022-05', 20_000),
      buildReading('2026-03', 70_000),
      buildReading('2026-09', 79_000),
    ];

    expect(calculateDistanceKm(costs, LAST_12_MONTHS, 15_000, TODAY)).toBe(9000);
  });

  it.each([
    ['starts at a lower', 70_000],
    ['ends at a higher', 88_000],
  ])('%s reading in the vehicle profile', (_, ownMileageKm) => {
    const costs = [buildReading('2026-09', 79_000)];

    expect(calculateDistanceKm(costs, LAST_12_MONTHS, ownMileageKm, TODAY)).toBe(9000);
  });

  it('does not end a past year at the reading in the vehicle profile', () => {
    const costs = [buildReading('2025-02', 50_000), buildReading('2025-11', 59_000)];
    const range = { firstMonth: '2025-01', lastMonth: '2025-12' };

    expect(calculateDistanceKm(costs, range, 88_000, TODAY)).toBe(9000);
  });

  it('is 0 if no entry has a mileage', () => {
    expect(
      calculateDistanceKm([buildReading('2026-09', null)], LAST_12_MONTHS, 84_000, TODAY),
    ).toBe(0);
  });
});
