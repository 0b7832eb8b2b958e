import { findMileageWarning } from './mileage-plausibility';

const current = { date: '2027-01-09', mileageKm: 84_000 };

it.each([
  ['2027-01-09', 845_000, 'aboveCurrent'],
  ['2027-01-09', 84_500, undefined],
  ['2027-01-09', 84_000, undefined],
  ['2027-01-09', 83_000, 'belowCurrent'],
  ['2027-01-02', 83_000, undefined],
  ['2027-01-02', 8_300, 'belowCurrent'],
  ['2021-05-01', 8_300, undefined],
])('rates %s at %d km for a vehicle at 84,000 km as %s', (date, mileageKm, expectedKind) => {
  expect(findMileageWarning({ date, mileageKm }, { current })?.kind).toBe(expectedKind);
});

it.each([
  [69_000, 'belowPrevious'],
  [70_000, undefined],
  [75_000, undefined],
  [76_000, 'aboveNext'],
])('rates %d km between entries at 70,000 and 75,000 km as %s', (mileageKm, expectedKind) => {
  const previous = { date: '2026-03-01', mileageKm: 70_000 };
  const next = { date: '2026-08-01', mileageKm: 75_000 };

  const warning = findMileageWarning(
    { date: '2026-05-01', mileageKm },
    { previous, next, current },
  );

  expect(warning?.kind).toBe(expectedKind);
});

it('accepts any first reading', () => {
  expect(findMileageWarning({ date: '2027-01-09', mileageKm: 245_000 }, {})).toBeNull();
});
