import { locales } from '@/lib/i18n/locale';

import { createExportSchema } from './export-form';

const schema = createExportSchema(locales.en, '2027-01-09');

it.each([
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('resolves %s to the range from %s to %s', (period, startDate, endDate) => {
  expect(schema.parse({ period })).toEqual({ startDate, endDate });
});

it('ignores the hidden custom dates for all time', () => {
  expect(schema.parse({ period: 'allTime', startDate: '2026-12-02', endDate: '' })).toEqual({});
});

it('rejects a custom range that ends before it starts', () => {
  const result = schema.safeParse({
    period: 'custom',
    startDate: '2026-12-02',
    endDate: '2026-12-01',
  });

  expect(result.error?.issues[0]?.message).toBe('The end can’t be before the start.');
});
