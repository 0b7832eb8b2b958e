import { calculateStoppingDistance } from './stopping-distance';
import { findLicenceClass } from './trailer-licence';
import { assessTyreAge, parseDotCode, parseServiceDescription } from './tyre-codes';
import { compareTyreSizes, parseTyreSize } from './tyre-size';

it.each([
  ['205/55 R16', '225/45 R17', 631.9, 634.3, 0.38],
  ['195/65 R15', '205/55 R16', 634.5, 631.9, -0.41],
  ['215/65 R16', '235/55 R18', 685.9, 715.7, 4.34],
])('compares %s with %s', (originalSize, replacementSize, originalMm, replacementMm, percent) => {
  const comparison = compareTyreSizes(
    parseTyreSize(originalSize)!,
    parseTyreSize(replacementSize)!,
  );

  expect(comparison).toMatchObject({
    original: { diameterMm: expect.closeTo(originalMm) },
    replacement: { diameterMm: expect.closeTo(replacementMm) },
    deviationPercent: expect.closeTo(percent),
  });
});

it.each(['205/55', '000/55 R16', '205/00 R16', '205/55 R99'])('rejects the size %s', (text) => {
  expect(parseTyreSize(text)).toBeNull();
});

it.each(['2319', ' 23/19 ', 'DOT 4B08 4DHR 2319'])('reads %j as week 23 of 2019', (text) => {
  expect(parseDotCode(text)).toMatchObject({ week: 23, year: 2019 });
});

it.each(['0019', '5419', '23', '23190'])('rejects the DOT code %s', (text) => {
  expect(parseDotCode(text)).toBeNull();
});

it.each([
  ['0321', 'fine'],
  ['0121', 'check'],
  ['0319', 'check'],
  ['0119', 'replace'],
  ['407', 'replace'],
])('rates the DOT code %s in January 2027 as %s', (text, expectedVerdict) => {
  expect(assessTyreAge(parseDotCode(text)!, '2027-01-09').verdict).toBe(expectedVerdict);
});

it.each([
  ['91V', 615, 240],
  ['70 l', 335, 120],
  ['129Y', 1850, 300],
  ['109/107T', 1030, 190],
  ['94W XL', 670, 270],
])('reads %s as %i kg and %i km/h', (text, maxLoadKg, maxSpeedKmh) => {
  expect(parseServiceDescription(text)).toMatchObject({ maxLoadKg, maxSpeedKmh });
});

it.each(['69V', '130V', '91X', '91'])('rejects the indices %s', (text) => {
  expect(parseServiceDescription(text)).toBeNull();
});

it.each([
  [2100, 1400, 'B'],
  [2100, 1401, 'B96'],
  [3200, 750, 'B'],
  [3200, 751, 'B96'],
  [2300, 1700, 'B96'],
  [2250, 2000, 'B96'],
  [2251, 2000, 'BE'],
  [2800, 2000, 'BE'],
  [3500, 3500, 'BE'],
  [3500, 3501, 'C1E'],
])('requires for %i kg towing %i kg class %s', (carKg, trailerKg, expectedClass) => {
  expect(findLicenceClass(carKg, trailerKg)).toBe(expectedClass);
});

it.each([
  [30, 18, 13.5],
  [50, 40, 27.5],
  [100, 130, 80],
])('stops from %i km/h in %d m, or %d m in an emergency', (speedKmh, normal, emergency) => {
  expect(calculateStoppingDistance(speedKmh)).toMatchObject({
    normal: { totalMeters: normal },
    emergency: { totalMeters: emergency },
  });
});
