import { buildFileName } from './file-name';

it.each([
  ['Škoda Octavia 1.5 TSI', 'Radstand-Skoda-Octavia-1-5-TSI.pdf'],
  ['../Bus #2?', 'Radstand-Bus-2.pdf'],
  ['🚗', 'Radstand.pdf'],
])('builds a portable file name from "%s"', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
