import { getRecallVerdict } from './verdict';
import { buildRecall, buildRecallCheck } from '../../../test/support/recalls';

it.each([
  ['ok', 'ok', 'clear'],
  ['ok', 'make_not_listed', 'clear'],
  ['ok', 'unavailable', 'incomplete'],
  ['unavailable', 'make_not_listed', 'incomplete'],
  ['model_not_listed', 'ok', 'model_not_listed'],
] as const)('rates an empty list with KBA %s and NHTSA %s as %s', (kba, nhtsa, expectedVerdict) => {
  expect(getRecallVerdict(buildRecallCheck([], kba, nhtsa))).toBe(expectedVerdict);
});

it('reports campaigns although a source is unavailable', () => {
  expect(getRecallVerdict(buildRecallCheck([buildRecall()], 'ok', 'unavailable'))).toBe('found');
});
