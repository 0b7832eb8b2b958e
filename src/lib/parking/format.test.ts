import { locales } from '@/lib/i18n/locale';

import { formatDistance, formatTimeParked } from './format';

it.each([
  [240, '240\u00a0m'],
  [9999, '9.999\u00a0m'],
  [10_000, '10\u00a0km'],
])('formats meters=%d as %s', (meters, expected) => {
  expect(formatDistance(meters, locales.de)).toBe(expected);
});

it.each([
  ['2026-05-04T07:55:00Z', 'parked just now'],
  ['2026-05-04T08:59:59Z', 'parked 59\u00a0min ago'],
  ['2026-05-04T09:12:00Z', 'parked 1\u00a0h\u00a012\u00a0min ago'],
  ['2026-05-07T08:00:00Z', 'parked 3\u00a0days ago'],
])('formats the time parked at currentTime=%s as %s', (currentTime, expected) => {
  const savedAt = '2026-05-04T08:00:00.000Z';

  expect(formatTimeParked(savedAt, new Date(currentTime), locales.en)).toBe(expected);
});
