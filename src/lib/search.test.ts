import { matchesSearch } from './search';

it.each([
  ['m-bh101', true],
  ['skoda sup', true],
  ['', true],
  ['golf', false],
])('matches query=%j: %s', (query, expected) => {
  expect(matchesSearch([null, 'Škoda Superb', 'M BH 101'], query)).toBe(expected);
});
