import { assessSpeeding, type SpeedingOffence } from './speeding';

const OFFENCE: SpeedingOffence = {
  area: 'inside',
  limitKmh: 50,
  measuredKmh: 50,
  method: 'stationary',
  hasTrailer: false,
  isSustained: false,
  isRepeated: false,
  isIntentional: false,
};

/** Returns "euros/points/months of ban". */
function describePenalty(excessKmh: number, overrides: Partial<SpeedingOffence> = {}) {
  const offence = { ...OFFENCE, method: 'deducted', measuredKmh: 50 + excessKmh } as const;
  const { penalty } = assessSpeeding({ ...offence, ...overrides });
  return `${penalty.fineCents / 100}/${penalty.points}/${penalty.banMonths}`;
}

it.each([
  ['inside', 50, 68, false, 15, 5000],
  ['outside', 120, 155, false, 30, 17_850],
  ['outside', 130, 153, false, 18, 8850],
  ['inside', 50, 110, false, 56, 59_150],
  ['outside', 80, 104, true, 20, 16_850],
  ['inside', 50, 53, false, 0, 0],
  ['inside', 50, 20, false, 0, 0],
] as const)(
  'assesses %s, limit %i, measured %i',
  (area, limitKmh, measuredKmh, hasTrailer, excessKmh, totalCents) => {
    const result = assessSpeeding({ ...OFFENCE, area, limitKmh, measuredKmh, hasTrailer });

    expect(result).toMatchObject({ excessKmh, penalty: { totalCents } });
  },
);

describe.each([
  [1, 10, '30/0/0', '20/0/0', '40/0/0', '30/0/0'],
  [11, 15, '50/0/0', '40/0/0', '60/0/0', '50/0/0'],
  [16, 20, '70/0/0', '60/0/0', '160/1/0', '140/1/0'],
  [21, 25, '115/1/0', '100/1/0', '175/1/0', '150/1/0'],
  [26, 30, '180/1/0', '150/1/0', '235/2/1', '175/1/0'],
  [31, 40, '260/2/1', '200/1/0', '340/2/1', '255/2/1'],
  [41, 50, '400/2/1', '320/2/1', '560/2/2', '480/2/1'],
  [51, 60, '560/2/2', '480/2/1', '700/2/3', '600/2/2'],
  [61, 70, '700/2/3', '600/2/2', '800/2/3', '700/2/3'],
  [71, 200, '800/2/3', '700/2/3', '800/2/3', '700/2/3'],
])('%i to %i km/h too fast', (minExcessKmh, maxExcessKmh, ...expectedPenalties) => {
  it.each([minExcessKmh, maxExcessKmh])('matches the catalogue at %i km/h', (excessKmh) => {
    expect([
      describePenalty(excessKmh),
      describePenalty(excessKmh, { area: 'outside' }),
      describePenalty(excessKmh, { hasTrailer: true }),
      describePenalty(excessKmh, { hasTrailer: true, area: 'outside' }),
    ]).toEqual(expectedPenalties);
  });
});

it.each([
  ['stationary', 100, 3],
  ['stationary', 101, 4],
  ['stationary', 200, 6],
  ['pursuit', 100, 5],
  ['pursuit', 101, 6],
] as const)('deducts from a %s measurement of %i km/h %i km/h', (method, measuredKmh, expected) => {
  expect(assessSpeeding({ ...OFFENCE, method, measuredKmh }).toleranceKmh).toBe(expected);
});

it.each([
  [25, { isRepeated: true }, '115/1/0'],
  [26, { isRepeated: true }, '180/1/1'],
  [51, { isRepeated: true }, '560/2/2'],
  [15, { isIntentional: true }, '50/0/0'],
  [16, { isIntentional: true }, '140/0/0'],
  [1, { isSustained: true, hasTrailer: true }, '160/1/0'],
  [0, { isSustained: true, hasTrailer: true }, '0/0/0'],
  [1, { isSustained: true }, '30/0/0'],
])('assesses %i km/h too fast with %j as %s', (excessKmh, circumstances, expectedPenalty) => {
  expect(describePenalty(excessKmh, circumstances)).toBe(expectedPenalty);
});
