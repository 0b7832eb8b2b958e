import { locales } from '@/lib/i18n/locale';

import { getHolidayVerdict } from './verdict';
import { buildRecall, buildRecallCheck } from '../../../test/support/recalls';

it('gives the all-clear if nothing is open', () => {
  expect(getHolidayVerdict(buildRecallCheck([]), 0, locales.en).status).toBe('success');
});

it('counts due tasks as open items', () => {
  expect(getHolidayVerdict(buildRecallCheck([]), 2, locales.en).title).toBe('2 things to do');
});

it.each([null, buildRecallCheck([], 'unavailable'), buildRecallCheck([], 'model_not_listed')])(
  'gives no all-clear if the recalls were not checked (%#)',
  (check) => {
    expect(getHolidayVerdict(check, 0, locales.en).title).toBe('Check incomplete');
  },
);

it('rates a do-not-drive recall as dangerous', () => {
  const check = buildRecallCheck([buildRecall({ doNotDrive: true })]);

  expect(getHolidayVerdict(check, 0, locales.en).status).toBe('danger');
});
