import { getDefaultPeriod, getMonthRange, listPeriods } from './period';

it('counts the current month as one of the last 12 months', () => {
  expect(getMonthRange('last12Months', '2027-01-31')).toEqual({
    firstMonth: '2026-02',
    lastMonth: '2027-01',
  });
});

it('spans a calendar year from January to December', () => {
  expect(getMonthRange(2025, '2027-01-09')).toEqual({
    firstMonth: '2025-01',
    lastMonth: '2025-12',
  });
});

it.each([
  ['2026-02', 'last12Months'],
  ['2026-01', 'allTime'],
  ['2027-03', 'allTime'],
])('opens a diary whose newest entry is in %s on %s', (newestMonth, expectedPeriod) => {
  expect(getDefaultPeriod(newestMonth, '2027-01-09')).toBe(expectedPeriod);
});

it('lists each year with entries once, newest first', () => {
  expect(listPeriods(['2024-05', '2026-01', '2026-07'])).toEqual([
    'last12Months',
    'allTime',
    2026,
    2024,
  ]);
});
