import type { RecallCheck, RecallSourceStatus } from '@/lib/api/generated';
import { locales } from '@/lib/i18n/locale';

import { getHolidayVerdict } from './verdict';

function buildEmptyCheck(kbaStatus: RecallSourceStatus): RecallCheck {
  return {
    recalls: [],
    sources: [{ source: 'de', status: kbaStatus, suggestions: [] }],
    recognizedMake: null,
    recognizedModel: null,
    manufacturerUrl: null,
    checkedAt: '2026-07-01T10:00:00Z',
  };
}

it('gives the all-clear if nothing is open', () => {
  expect(getHolidayVerdict(buildEmptyCheck('ok'), 0, locales.en).status).toBe('success');
});

it('counts due tasks as open items', () => {
  expect(getHolidayVerdict(buildEmptyCheck('ok'), 2, locales.en).title).toBe(
    '2 things to sort out',
  );
});

it.each([null, buildEmptyCheck('unavailable'), buildEmptyCheck('model_not_listed')])(
  'gives no all-clear if the recalls were not checked (%#)',
  (check) => {
    expect(getHolidayVerdict(check, 0, locales.en).title).toBe('Check incomplete');
  },
);
