import { calculateConsumption, type FillUp, findFuelIntervals } from './consumption';

function buildFillUp(
  mileageKm: number | null,
  fuelQuantity: number | null,
  overrides: Partial<FillUp> = {},
): FillUp {
  const flags = { isFullFillUp: true, isPreviousFillUpMissed: false };
  return { id: `at-${mileageKm}`, mileageKm, fuelQuantity, ...flags, ...overrides };
}

it('adds a partial fill-up to the next full one', () => {
  const intervals = findFuelIntervals([
    buildFillUp(10_000, 45),
    buildFillUp(10_300, 10, { isFullFillUp: false }),
    buildFillUp(10_800, 38),
  ]);

  expect(intervals).toEqual([{ entryId: 'at-10800', quantity: 48, distanceKm: 800 }]);
  expect(calculateConsumption(intervals)).toBe(6);
});

it('omits the interval that contains a missed fill-up', () => {
  const intervals = findFuelIntervals([
    buildFillUp(10_000, 45),
    buildFillUp(10_500, 30),
    buildFillUp(12_000, 40, { isPreviousFillUpMissed: true }),
    buildFillUp(12_500, 35),
  ]);

  expect(calculateConsumption(intervals)).toBe(6.5);
});

it('adds a fill-up without mileage to the next one with mileage', () => {
  const intervals = findFuelIntervals([
    buildFillUp(10_000, 45),
    buildFillUp(null, 30),
    buildFillUp(11_000, 40),
  ]);

  expect(calculateConsumption(intervals)).toBe(7);
});

it('starts an interval, but ends none, at a full fill-up without quantity', () => {
  const intervals = findFuelIntervals([
    buildFillUp(10_000, 45),
    buildFillUp(10_500, null),
    buildFillUp(11_000, 40),
  ]);

  expect(intervals).toEqual([{ entryId: 'at-11000', quantity: 40, distanceKm: 500 }]);
});

it.each([10_000, 9_000])('finds no interval from 10,000 km to %d km', (mileageKm) => {
  expect(findFuelIntervals([buildFillUp(10_000, 45), buildFillUp(mileageKm, 5)])).toEqual([]);
});
