import { calculateCompanyCarBenefit } from './company-car';

const CAR = { listPriceCents: 6_950_000, commuteKm: 10, taxRatePercent: 35 };
const HYBRID = {
  ...CAR,
  drive: 'plugInHybrid',
  acquiredOn: '2024-02-01',
  co2GramsPerKm: 65,
} as const;
const ELECTRIC = { ...CAR, drive: 'electric', listPriceCents: 8_590_000, commuteKm: 20 } as const;

it.each([
  [{ ...HYBRID, rangeKm: 60 }, 3_470_000, 45_110],
  [{ ...HYBRID, rangeKm: 55 }, 6_950_000, 90_350],
  [{ ...CAR, drive: 'combustion', listPriceCents: 4_599_000, commuteKm: 25 }, 4_590_000, 80_325],
  [{ ...ELECTRIC, acquiredOn: '2026-03-01' }, 2_140_000, 34_240],
  [{ ...ELECTRIC, acquiredOn: '2024-03-01' }, 4_290_000, 68_640],
] as const)('calculates the benefit of %j', (car, baseCents, benefitCents) => {
  expect(calculateCompanyCarBenefit(car)).toMatchObject({ baseCents, benefitCents });
});

it.each([
  ['2018-12-31', 60_000, 1],
  ['2019-01-01', 60_000, 4],
  ['2023-12-31', 60_001, 2],
  ['2024-01-01', 70_000, 4],
  ['2025-06-30', 70_001, 2],
  ['2025-07-01', 100_000, 4],
  ['2030-12-31', 100_001, 2],
  ['2031-01-01', 30_000, 1],
])('divides the price of an electric car of %s at %i euros by %i', (acquiredOn, euros, divisor) => {
  const car = { ...ELECTRIC, acquiredOn, listPriceCents: euros * 100 };

  expect(calculateCompanyCarBenefit(car).divisor).toBe(divisor);
});

it.each([
  ['2018-12-31', 50, 80, 1],
  ['2019-01-01', 51, 39, 1],
  ['2021-12-31', 51, 40, 2],
  ['2022-01-01', 51, 59, 1],
  ['2024-12-31', 51, 60, 2],
  ['2025-01-01', 51, 79, 1],
  ['2025-01-01', 50, 79, 2],
  ['2030-12-31', 51, 80, 2],
  ['2031-01-01', 50, 80, 1],
])(
  'divides the price of a hybrid of %s with %i g and %i km by %i',
  (acquiredOn, co2GramsPerKm, rangeKm, divisor) => {
    const car = { ...HYBRID, acquiredOn, co2GramsPerKm, rangeKm };

    expect(calculateCompanyCarBenefit(car).divisor).toBe(divisor);
  },
);
