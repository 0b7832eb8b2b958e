import { classifyLocation, type LocationReading } from './location-status';

const FIX = { latitude: 48, longitude: 11, accuracyMeters: 5, timestampMs: 0 };
const READING: LocationReading = { access: 'granted', fix: FIX, hasSearchTimedOut: true };

it.each([
  [30, 'good'],
  [31, 'weak'],
  [null, 'weak'],
])('classifies accuracyMeters=%s as %s', (accuracyMeters, expected) => {
  const reading = { ...READING, fix: { ...FIX, accuracyMeters } };

  expect(classifyLocation(reading, 0).status).toBe(expected);
});

it.each([
  [30_000, 'good', FIX],
  [30_001, 'stale', FIX],
  [600_000, 'stale', FIX],
  [600_001, 'unavailable', null],
])('classifies ageMs=%d as %s', (ageMs, status, fix) => {
  expect(classifyLocation(READING, ageMs)).toEqual({ status, fix });
});

it('ignores a cached fix until the search has timed out', () => {
  const reading = { ...READING, hasSearchTimedOut: false };

  expect(classifyLocation(reading, 120_000)).toEqual({ status: 'searching', fix: null });
});
