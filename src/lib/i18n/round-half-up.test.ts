import { roundHalfUp } from './round-half-up';

it.each([
  [2.5, 0, 3],
  [-2.5, 0, -3],
  [0.125, 2, 0.13],
  [1.005, 2, 1.01],
  [35 * 1.779, 2, 62.27],
  [62.2649, 2, 62.26],
])('rounds %d to %i decimals as %d', (value, fractionDigits, expectedValue) => {
  expect(roundHalfUp(value, fractionDigits)).toBe(expectedValue);
});
