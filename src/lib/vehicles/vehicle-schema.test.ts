import { locales } from '@/lib/i18n/locale';

import { buildVehicleInput, createVehicleSchema, type VehicleInput } from './vehicle-schema';

function parseVehicle(input: Partial<VehicleInput>) {
  const requiredInput = buildVehicleInput({ make: 'VW', model: 'Golf', year: 2017 });
  return createVehicleSchema(locales.en).safeParse({ ...requiredInput, ...input });
}

it('requires only make, model and year', () => {
  const { error } = parseVehicle({ make: '', model: '', year: '' });

  expect(new Set(error?.issues.map(({ path }) => path[0]))).toEqual(
    new Set(['make', 'model', 'year']),
  );
});

it.each([
  ['vin', 'wvw zzz-au zhw123456', 'WVWZZZAUZHW123456'],
  ['tsn', 'bvm', 'BVM'],
  ['hsn', '0005', '0005'],
  ['plate', ' tü-ab  12e', 'TÜ AB 12E'],
  ['plate', '-', null],
  ['mileageKm', '123.456', 123456],
  ['nickname', '  ', null],
])('reads %s "%s" as %p', (name, text, expectedValue) => {
  expect(parseVehicle({ [name]: text }).data).toHaveProperty(name, expectedValue);
});

it.each([
  ['hsn', '12A', 'The HSN has 4 digits.'],
  ['tsn', 'AB', 'The TSN has 3 letters or digits.'],
  ['vin', 'WVWZZZAUZHW12345', 'A VIN has 17 characters.'],
  ['vin', 'WVWZZZAUZHW12345O', 'A VIN has only digits and letters, and never I, O or Q.'],
])('rejects %s "%s"', (name, text, expectedMessage) => {
  expect(parseVehicle({ [name]: text }).error?.issues[0]?.message).toBe(expectedMessage);
});
