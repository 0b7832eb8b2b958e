import type { ScanField, ScannedVehicle } from '@/lib/api/generated';
import { locales } from '@/lib/i18n/locale';

import { groupScanFacts } from './presentation';

const VEHICLE = { make: 'VW', model: 'Golf', year: 2017 } as ScannedVehicle;

function listVehicleFields(doubtfulFields: ScanField[]) {
  const { vehicleFacts } = groupScanFacts({ vehicle: VEHICLE, doubtfulFields }, locales.en);
  return vehicleFacts.map(({ field }) => field);
}

it('omits the fields that the title shows', () => {
  expect(listVehicleFields([])).toEqual(['year']);
});

it('lists a doubtful model although the title shows it', () => {
  expect(listVehicleFields(['model'])).toEqual(['model', 'year']);
});
