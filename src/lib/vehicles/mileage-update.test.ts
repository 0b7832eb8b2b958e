import { classifyMileageUpdate, getMinMileageKm } from './mileage-update';

it.each([
  [84_000, 84_500, 'plausible'],
  [null, 845_000, 'plausible'],
  [84_000, 94_000, 'plausible'],
  [84_000, 94_001, 'muchHigher'],
  [84_000, 845_000, 'muchHigher'],
  [845_000, 84_500, 'lower'],
])('classifies an update from %p to %p as %s', (currentKm, enteredKm, expectedKind) => {
  expect(classifyMileageUpdate(currentKm, enteredKm)).toBe(expectedKind);
});

it("allows lowering the vehicle's own reading", () => {
  expect(getMinMileageKm({ mileageKm: 845_000, highestMileageKm: 845_000 })).toBe(0);
});

it('allows no reading below that of a diary entry', () => {
  expect(getMinMileageKm({ mileageKm: 84_000, highestMileageKm: 90_000 })).toBe(90_000);
});
