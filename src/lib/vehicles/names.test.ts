import { getModelName } from './names';

it.each([
  ['VW', 'Golf', '1.4 TSI', 'VW Golf 1.4 TSI'],
  ['DS', 'DS 3', null, 'DS 3'],
  ['Mini', 'MINI', null, 'MINI'],
])('names %s, %s, %s as "%s"', (make, model, engine, expectedName) => {
  expect(getModelName({ make, model, engine })).toBe(expectedName);
});
