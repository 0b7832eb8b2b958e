import { getInspectionDueDate, getStickerColorName } from './inspection';

it.each([
  [2026, 'blue'],
  [2027, 'yellow'],
  [2028, 'brown'],
  [2029, 'pink'],
  [2030, 'green'],
  [2031, 'orange'],
  [2032, 'blue'],
])('gives the sticker for %i the color %s', (dueYear, expectedColorName) => {
  expect(getStickerColorName(dueYear)).toBe(expectedColorName);
});

it.each([
  [2027, 2, '2027-02-28'],
  [2028, 2, '2028-02-29'],
  [2027, 12, '2027-12-31'],
])('sets an inspection in %i-%i due on %s', (year, month, expectedDate) => {
  expect(getInspectionDueDate(year, month)).toBe(expectedDate);
});
