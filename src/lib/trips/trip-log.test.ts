import type { Trip } from '@/lib/database/schema/fleet';

import { buildTripLog } from './trip-log';

function buildTrip(id: string, startKm: number, endKm: number, overrides: Partial<Trip> = {}) {
  return {
    id,
    date: '2026-03-02',
    startKm,
    endKm,
    originalId: null,
    revision: 0,
    ...overrides,
  } as Trip;
}

const FIRST_TRIP = buildTrip('first', 1000, 1040);

it.each([
  ['no gap', 1040, 1060, 0],
  ['a gap', 1050, 1060, 10],
  ['an overlap', 1030, 1060, -10],
  ['a trip inside another', 1010, 1015, -5],
])('measures %s', (_name, startKm, endKm, expectedGapKm) => {
  const entry = buildTripLog([FIRST_TRIP, buildTrip('second', startKm, endKm)], 'admin').at(-1);

  expect(entry?.gapKm).toBe(expectedGapKm);
});

it('shows a driver no gaps', () => {
  const entry = buildTripLog([FIRST_TRIP, buildTrip('second', 1050, 1060)], 'driver').at(-1);

  expect(entry?.gapKm).toBe(0);
});

it('keeps a correction beside its original', () => {
  const correction = buildTrip('correction', 1000, 1045, { originalId: 'first', revision: 1 });

  const entries = buildTripLog([correction, FIRST_TRIP], 'admin');

  expect(entries).toEqual([
    { id: 'first', trip: correction, revisions: [FIRST_TRIP, correction], gapKm: 0 },
  ]);
});

it('leaves a gap where a trip was cancelled', () => {
  const cancellation = { originalId: 'second', revision: 1, isCancellation: true };
  const rows = [
    FIRST_TRIP,
    buildTrip('second', 1040, 1060),
    buildTrip('cancellation', 1040, 1060, cancellation),
    buildTrip('third', 1060, 1070),
  ];

  const entry = buildTripLog(rows, 'admin').at(-1);

  expect(entry?.gapKm).toBe(20);
});
