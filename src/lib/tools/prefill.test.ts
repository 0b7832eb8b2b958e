import { locales } from '@/lib/i18n/locale';

import { buildEnergyDefaults } from './costs/forms';
import {
  prefillComparedCar,
  prefillEnergy,
  prefillInspectionDue,
  prefillMeasurement,
  prefillVehicleTax,
  type VehicleFacts,
} from './prefill';

const FACTS: VehicleFacts = {
  year: 2017,
  engine: null,
  inspectionDue: '2026-07-31',
  fuelType: 'electric',
  energyType: 'electric',
  fuelIntervals: [{ entryId: 'charge', quantity: 49.5, distanceKm: 300 }],
};

it.each([
  ['1.4 TSI', '1400'],
  ['TCe 0,9l', '900'],
  ['2.0 TDI, 1.968 cm³', '1968'],
  ['999ccm', '999'],
  ['320d', ''],
  ['Pro 58.0 kWh', ''],
])('reads the displacement of %j as %j', (engine, expectedText) => {
  const { changes } = prefillVehicleTax({ ...FACTS, engine });

  expect(changes.vehicle.displacementCcm).toBe(expectedText);
});

it('fills in the consumption from the diary and keeps the price', () => {
  const { changes } = prefillEnergy(FACTS, buildEnergyDefaults(locales.de), locales.de);

  expect(changes).toMatchObject({
    energy: { type: 'electric', electricity: { consumption: '16,5', unitPrice: '0,35' } },
  });
});

it('changes nothing for a vehicle without a fuel type or fill-ups', () => {
  const facts = { ...FACTS, fuelType: null, energyType: null, fuelIntervals: [] };

  expect(prefillEnergy(facts, buildEnergyDefaults(locales.de), locales.de).changes).toEqual({});
});

it('fills in the month in which the inspection is due', () => {
  expect(prefillInspectionDue(FACTS).changes).toEqual({ dueYear: '2026', dueMonth: 7 });
});

describe.each(['lpg', 'cng', 'hydrogen'] as const)('with the fuel type %s', (fuelType) => {
  const facts = { ...FACTS, fuelType };

  it.each([
    ['energy costs', () => prefillEnergy(facts, buildEnergyDefaults(locales.de), locales.de)],
    ['measurement', () => prefillMeasurement(facts, locales.de)],
    ['comparison', () => prefillComparedCar(facts, { electric: {}, combustion: {} }, locales.de)],
  ])('reports an unsupported fuel for the %s', (_name, buildPrefill) => {
    expect(buildPrefill()).toEqual({ changes: {}, scope: 'unsupportedFuel' });
  });
});
