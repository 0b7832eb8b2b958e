import type { ResearchRecord } from '@/lib/api/generated';
import { locales } from '@/lib/i18n/locale';

import { summarizeResearch } from './summary';

it.each([
  ['pending', 'invoice', 'In progress'],
  ['failed', 'invoice', 'Refunded'],
  ['failed', 'holiday', 'Failed'],
])('labels a %s record of kind %s as "%s"', (status, kind, expectedLabel) => {
  const research = { kind, status, result: null } as ResearchRecord;

  expect(summarizeResearch(research, locales.en).badge?.label).toBe(expectedLabel);
});
