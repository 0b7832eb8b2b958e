import { locales } from '@/lib/i18n/locale';

import { getDueStatus } from './due-status';
import { formatDueLimits, formatDueStatus, formatTileLabel } from './format-due';

const CURRENT = { date: '2027-01-09', mileageKm: 84_000 };

it.each([
  ['2027-01-08', 'Überfällig'],
  ['2027-01-09', 'Jetzt fällig'],
  ['2027-01-10', 'Morgen'],
  ['2027-01-21', 'In 12 Tagen'],
  ['2027-07-09', 'In 6 Monaten'],
  ['2029-01-09', 'In 2 Jahren'],
])('describes the due date %s as "%s"', (dueDate, expectedText) => {
  const status = getDueStatus({ dueDate, dueKm: null }, CURRENT);

  expect(formatDueStatus(status, locales.de)).toBe(expectedText);
});

it.each([
  ['2027-03-01', null, '01.03.2027'],
  [null, 90_000, 'Bei 90.000\u00a0km'],
  ['2027-03-01', 90_000, '01.03.2027 oder 90.000\u00a0km'],
])('formats the limits %s and %s', (dueDate, dueKm, expectedText) => {
  expect(formatDueLimits({ dueDate, dueKm }, locales.de)).toBe(expectedText);
});

it.each([
  [84_000, 'Oil change in 6,000\u00a0km'],
  [0, 'Oil change at 90,000\u00a0km'],
])('labels the tile of a vehicle at %d km as "%s"', (mileageKm, expectedText) => {
  const item = { title: 'Oil change', dueDate: null, dueKm: 90_000 };

  const label = formatTileLabel(item, getDueStatus(item, { ...CURRENT, mileageKm }), locales.en);

  expect(label).toBe(expectedText);
});
