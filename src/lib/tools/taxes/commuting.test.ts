import { calculateCommutingAllowance } from './commuting';

it.each([
  [2025, 30, 'car', 215_600],
  [2025, 10, 'car', 66_000],
  [2026, 10, 'car', 83_600],
  [2027, 60, 'car', 501_600],
  [2027, 60, 'publicTransport', 450_000],
  [2027, 60, 'other', 450_000],
  [2021, 30, 'car', 209_000],
  [2022, 30, 'car', 215_600],
  [2025, 20.9, 'car', 132_000],
  [2025, 21, 'car', 140_360],
] as const)('allows in %i for %d km by %s %i cents', (taxYear, distanceKm, mode, expectedCents) => {
  const allowance = calculateCommutingAllowance({ taxYear, distanceKm, mode, dayCount: 220 });

  expect(allowance.allowanceCents).toBe(expectedCents);
});

it.each([
  [2021, 100_000],
  [2022, 120_000],
  [2023, 123_000],
  [2027, 123_000],
])('uses the lump sum of %i', (taxYear, expectedCents) => {
  const commute = { taxYear, distanceKm: 10, mode: 'car', dayCount: 220 } as const;

  expect(calculateCommutingAllowance(commute).lumpSumCents).toBe(expectedCents);
});

it('allows ticket costs above the cap', () => {
  const commute = {
    taxYear: 2027,
    distanceKm: 60,
    mode: 'publicTransport',
    dayCount: 220,
  } as const;

  const allowance = calculateCommutingAllowance({ ...commute, ticketCents: 489_900 });

  expect(allowance.allowanceCents).toBe(489_900);
});
