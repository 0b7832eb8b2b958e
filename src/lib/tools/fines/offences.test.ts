import { assessOffence, CONSEQUENCES, type Offence } from './offences';
import { OVERSTAY_DURATIONS } from './parking';

const TODAY = '2027-01-09';
const ALCOHOL = {
  kind: 'alcohol',
  priorEntries: 'none',
  isNovice: false,
  isImpaired: false,
} as const;
const DISTANCE = { kind: 'distance', consequence: 'none' } as const;
const PARKING = {
  kind: 'parking',
  overstay: 'longer',
  isObstructing: false,
  isLong: false,
} as const;

/** Returns "euros/points/months of ban". */
function describePenalty(offence: Offence) {
  const { fineCents, points, banMonths } = assessOffence(offence, TODAY);
  return `${fineCents / 100}/${points}/${banMonths}`;
}

it.each<[Offence, number]>([
  [{ kind: 'redLight', isLongRed: false, consequence: 'none' }, 11_850],
  [{ kind: 'phone', consequence: 'none' }, 12_850],
  [{ ...ALCOHOL, perMille: 0.6, priorEntries: 'one' }, 105_350],
  [{ ...DISTANCE, speedKmh: 90, distanceMeters: 20 }, 10_350],
  [{ ...DISTANCE, speedKmh: 120, distanceMeters: 15 }, 18_850],
  [{ ...DISTANCE, speedKmh: 160, distanceMeters: 7 }, 42_850],
  [{ ...PARKING, violation: 'reservedBay' }, 5500],
])('totals fine and fees of %j', (offence, expectedCents) => {
  expect(assessOffence(offence, TODAY).totalCents).toBe(expectedCents);
});

it.each([
  [{ kind: 'redLight', isLongRed: false }, ['90/1/0', '200/2/1', '240/2/1']],
  [{ kind: 'redLight', isLongRed: true }, ['200/2/1', '320/2/1', '360/2/1']],
  [{ kind: 'phone' }, ['100/1/0', '150/2/1', '200/2/1']],
  [{ kind: 'distance', speedKmh: 80, distanceMeters: 5 }, ['25/0/0', '30/0/0', '35/0/0']],
] as const)('grades %j by consequence', (offence, expectedPenalties) => {
  const penalties = CONSEQUENCES.map((consequence) => describePenalty({ ...offence, consequence }));

  expect(penalties).toEqual(expectedPenalties);
});

it.each([
  [100, 50, '0/0/0', '35/0/0'],
  [100, 25, '35/0/0', '75/1/0'],
  [100, 20, '75/1/0', '100/1/0'],
  [100, 15, '100/1/0', '160/1/0'],
  [100, 10, '160/1/0', '240/1/0'],
  [100, 5, '240/1/0', '320/1/0'],
  [81, 8.1, '160/1/0', '240/1/0'],
  [101, 10.1, '160/2/1', '240/2/2'],
  [130, 32.5, '35/0/0', '75/1/0'],
  [130, 26, '75/1/0', '100/1/0'],
  [130, 19.5, '100/1/0', '160/2/1'],
  [130, 6.5, '240/2/2', '320/2/3'],
  [131, 13.1, '240/2/1', '320/2/2'],
  [140, 35, '35/0/0', '100/1/0'],
  [140, 28, '100/1/0', '180/1/0'],
  [140, 21, '180/1/0', '240/2/1'],
  [140, 7, '320/2/2', '400/2/3'],
])('at %i km/h, changes the step below %d m', (speedKmh, meters, expectedAt, expectedBelow) => {
  const penalties = [meters, meters - 0.1].map((distanceMeters) =>
    describePenalty({ ...DISTANCE, speedKmh, distanceMeters }),
  );

  expect(penalties).toEqual([expectedAt, expectedBelow]);
});

it.each([
  [{ perMille: 0.49 }, '0/0/0'],
  [{ perMille: 0.5 }, '500/2/1'],
  [{ perMille: 1.09 }, '500/2/1'],
  [{ perMille: 1.1 }, '0/3/0'],
  [{ perMille: 0.5, priorEntries: 'one' }, '1000/2/3'],
  [{ perMille: 0.5, priorEntries: 'several' }, '1500/2/3'],
  [{ perMille: 0, isNovice: true }, '0/0/0'],
  [{ perMille: 0.49, isNovice: true }, '250/1/0'],
  [{ perMille: 0.5, isNovice: true }, '500/2/1'],
  [{ perMille: 0.29, isImpaired: true }, '0/0/0'],
  [{ perMille: 0.3, isImpaired: true }, '0/3/0'],
] as const)('assesses alcohol with %j as %s', (values, expectedPenalty) => {
  expect(describePenalty({ ...ALCOHOL, ...values })).toBe(expectedPenalty);
});

it.each([
  ['prohibitedStopping', ['20/0/0', '35/0/0', '20/0/0', '35/0/0']],
  ['noStoppingZone', ['25/0/0', '40/0/0', '40/0/0', '50/0/0']],
  ['narrowSpot', ['35/0/0', '55/0/0', '55/0/0', '55/0/0']],
  ['footway', ['55/0/0', '70/1/0', '70/1/0', '80/1/0']],
  ['junction', ['10/0/0', '15/0/0', '20/0/0', '30/0/0']],
  ['busLane', ['55/0/0', '70/0/0', '70/0/0', '80/0/0']],
  ['secondRowStopping', ['55/0/0', '70/1/0', '55/0/0', '70/1/0']],
  ['secondRowParking', ['55/0/0', '80/1/0', '85/1/0', '90/1/0']],
  ['reservedBay', ['55/0/0', '55/0/0', '55/0/0', '55/0/0']],
  ['fireAccess', ['55/0/0', '100/1/0', '55/0/0', '100/1/0']],
] as const)('grades %s by obstruction and duration', (violation, expectedPenalties) => {
  expect([
    describePenalty({ ...PARKING, violation }),
    describePenalty({ ...PARKING, violation, isObstructing: true }),
    describePenalty({ ...PARKING, violation, isLong: true }),
    describePenalty({ ...PARKING, violation, isLong: true, isObstructing: true }),
  ]).toEqual(expectedPenalties);
});

it('grades parking without a ticket by duration', () => {
  const penalties = OVERSTAY_DURATIONS.map((overstay) =>
    describePenalty({ ...PARKING, violation: 'noTicket', overstay }),
  );

  expect(penalties).toEqual(['20/0/0', '25/0/0', '30/0/0', '35/0/0', '40/0/0']);
});

it.each([
  [2027, 5, '0/0/0'],
  [2026, 11, '0/0/0'],
  [2026, 10, '15/0/0'],
  [2026, 9, '15/0/0'],
  [2026, 8, '25/0/0'],
  [2026, 7, '25/0/0'],
  [2026, 5, '25/0/0'],
  [2026, 4, '60/1/0'],
])('assesses an inspection due in %i-%i as %s', (dueYear, dueMonth, expectedPenalty) => {
  expect(describePenalty({ kind: 'inspection', dueYear, dueMonth })).toBe(expectedPenalty);
});
