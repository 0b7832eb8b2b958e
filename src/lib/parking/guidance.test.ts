import { calculateGuidance, unwrapAngle } from './guidance';

const ORIGIN = { latitude: 48, longitude: 11 };

it.each([
  [48.001, 11, 111, 'n'],
  [48.001, 10.9999, 112, 'n'],
  [48, 11.001, 74, 'e'],
  [47.999, 10.9985, 158, 'sw'],
])('locates %d, %d at %d m to the %s', (latitude, longitude, distanceMeters, compassPoint) => {
  const guidance = calculateGuidance(ORIGIN, { latitude, longitude });

  expect(guidance).toMatchObject({ distanceMeters, compassPoint, hasArrived: false });
});

it('reports arrival for identical points', () => {
  expect(calculateGuidance(ORIGIN, ORIGIN)).toMatchObject({ distanceMeters: 0, hasArrived: true });
});

it.each([
  [350, 10, 370],
  [10, 350, -10],
  [720, 90, 810],
])('turns from %d° to %d° by the shorter arc', (currentDegrees, targetDegrees, expected) => {
  expect(unwrapAngle(currentDegrees, targetDegrees)).toBe(expected);
});
