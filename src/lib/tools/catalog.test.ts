import { locales } from '@/lib/i18n/locale';

import { searchTools } from './catalog';

it('returns all 20 tools for an empty query', () => {
  expect(searchTools(' ', locales.en)).toHaveLength(20);
});

it.each([
  ['Oesterreich', ['austria-tolls', 'travel-check']],
  ['Frankreich', ['travel-check']],
  ['osterreich maut', ['austria-tolls']],
  ['bussgeld', ['speeding', 'offences']],
  ['Pendlerpauschale', ['commuting']],
  ['kfz steuer', ['vehicle-tax']],
  ['Bremsweg ', ['stopping-distance']],
  ['TÜV', ['offences', 'inspection-preparation']],
  ['(xyz', []],
])('finds %j', (query, expectedIds) => {
  expect(searchTools(query, locales.de).map((tool) => tool.id)).toEqual(expectedIds);
});
