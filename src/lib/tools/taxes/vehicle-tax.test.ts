import {
  calculateVehicleTax,
  getLastExemptDay,
  type Season,
  type TaxedVehicle,
} from './vehicle-tax';

function calculateEuros(vehicle: TaxedVehicle, season: Season | null = null, today = '2027-01-09') {
  return calculateVehicleTax(vehicle, season, today).payableCents / 100;
}

it.each([
  // Worked examples.
  ['petrol', '1992-06-01', 'euro1', 1781, 0, 272],
  ['petrol', '2009-03-01', 'euro3', 1390, 144, 76],
  ['petrol', '2010-01-15', 'euro3', 1600, 159, 110],
  ['diesel', '2012-06-01', 'euro3', 1995, 187, 344],
  ['diesel', '2015-06-01', 'euro3', 1995, 170, 340],
  ['petrol', '2023-06-01', 'euro3', 1600, 120, 83],
  ['diesel', '2022-06-01', 'euro3', 1968, 162, 344],
  // Both sides of each registration period.
  ['petrol', '2008-11-04', 'euro3', 1390, 144, 94],
  ['petrol', '2008-11-05', 'euro3', 1390, 144, 76],
  ['petrol', '2009-06-30', 'euro3', 1390, 200, 94],
  ['petrol', '2009-07-01', 'euro3', 1390, 200, 188],
  ['petrol', '2011-12-31', 'euro3', 1000, 140, 60],
  ['petrol', '2012-01-01', 'euro3', 1000, 140, 80],
  ['petrol', '2013-12-31', 'euro3', 1000, 140, 80],
  ['petrol', '2014-01-01', 'euro3', 1000, 140, 110],
  ['petrol', '2020-12-31', 'euro3', 1000, 140, 110],
  ['petrol', '2021-01-01', 'euro3', 1000, 140, 116],
  // A started unit counts in full.
  ['petrol', '2023-06-01', 'euro3', 1601, 120, 85],
] as const)(
  'taxes a %s car of %s (%s, %i cm³, %i g) with %i euros',
  (kind, firstRegistration, emissionClass, displacementCcm, co2GramsPerKm, expectedEuros) => {
    const car = { kind, firstRegistration, emissionClass, displacementCcm, co2GramsPerKm };

    expect(calculateEuros(car)).toBe(expectedEuros);
  },
);

it.each([
  ['euro3', 675, 1544],
  ['euro2', 736, 1605],
  ['euro1', 1513, 2735],
  ['ozoneExempt', 2107, 3329],
  ['other', 2536, 3758],
] as const)('applies the rates of emission class %s', (emissionClass, petrolEuros, dieselEuros) => {
  const car = {
    emissionClass,
    firstRegistration: '1999-01-01',
    displacementCcm: 10_000,
    co2GramsPerKm: 0,
  };

  expect(calculateEuros({ ...car, kind: 'petrol' })).toBe(petrolEuros);
  expect(calculateEuros({ ...car, kind: 'diesel' })).toBe(dieselEuros);
});

it.each([
  [95, 0],
  [96, 200],
  [115, 4000],
  [116, 4220],
  [135, 8400],
  [136, 8650],
  [155, 13_400],
  [156, 13_690],
  [175, 19_200],
  [176, 19_540],
  [195, 26_000],
  [196, 26_400],
])('charges %i g/km with %i cents from 2021', (co2GramsPerKm, expectedCents) => {
  const car = { kind: 'petrol', firstRegistration: '2021-01-01', emissionClass: 'euro3' } as const;

  const tax = calculateVehicleTax(
    { ...car, displacementCcm: 999, co2GramsPerKm },
    null,
    '2027-01-09',
  );

  expect(tax.parts).toContainEqual({ kind: 'co2', cents: expectedCents });
});

it.each<[TaxedVehicle, number]>([
  [{ kind: 'van', weightKg: 2000 }, 112],
  [{ kind: 'van', weightKg: 2001 }, 124],
  [{ kind: 'van', weightKg: 2600 }, 148],
  [{ kind: 'van', weightKg: 3000 }, 172],
  [{ kind: 'van', weightKg: 3001 }, 185],
  [{ kind: 'van', weightKg: 3500 }, 210],
  [{ kind: 'electric', firstRegistration: '2016-03-15', weightKg: 2600 }, 74],
  [{ kind: 'electric', firstRegistration: '2023-08-01', weightKg: 2300 }, 0],
  [{ kind: 'electric', firstRegistration: '2017-01-10', weightKg: 2600 }, 0],
  [{ kind: 'electric', firstRegistration: '2017-01-09', weightKg: 2600 }, 74],
  [{ kind: 'motorcycle', displacementCcm: 689, powerKw: 54 }, 51],
  [{ kind: 'motorcycle', displacementCcm: 125, powerKw: 11 }, 0],
  [{ kind: 'motorcycle', displacementCcm: 125, powerKw: 12 }, 9],
  [{ kind: 'motorcycle', displacementCcm: 126, powerKw: 11 }, 11],
  [{ kind: 'motorhome', motorhomeClass: 's4', weightKg: 3500 }, 240],
  [{ kind: 'motorhome', motorhomeClass: 's4', weightKg: 18_000 }, 800],
  [{ kind: 'motorhome', motorhomeClass: 's2', weightKg: 3500 }, 320],
  [{ kind: 'motorhome', motorhomeClass: 's2', weightKg: 18_000 }, 1000],
  [{ kind: 'motorhome', motorhomeClass: 's1', weightKg: 5001 }, 565],
  [{ kind: 'motorhome', motorhomeClass: 's1', weightKg: 12_001 }, 1100],
  [{ kind: 'trailer', weightKg: 750, noseWeightKg: null }, 29],
  [{ kind: 'trailer', weightKg: 1300, noseWeightKg: 100 }, 44],
  [{ kind: 'trailer', weightKg: 10_001, noseWeightKg: null }, 373],
  [{ kind: 'historicCar' }, 191],
  [{ kind: 'historicMotorcycle' }, 46],
])('taxes %j with %i euros', (vehicle, expectedEuros) => {
  expect(calculateEuros(vehicle)).toBe(expectedEuros);
});

it.each([
  ['2011-05-17', null],
  ['2011-05-18', '2021-05-17'],
  ['2016-03-15', '2026-03-14'],
  ['2020-02-29', '2030-02-28'],
  ['2023-08-01', '2033-07-31'],
  ['2025-12-31', '2035-12-30'],
  ['2026-01-02', '2035-12-31'],
  ['2030-12-31', '2035-12-31'],
  ['2031-01-01', null],
])('exempts an electric car of %s until %s', (firstRegistration, expectedDay) => {
  expect(getLastExemptDay(firstRegistration)).toBe(expectedDay);
});

it.each([
  [{ firstMonth: 3, lastMonth: 10 }, 34],
  [{ firstMonth: 11, lastMonth: 2 }, 16],
])('charges the days of season %j', (season, expectedEuros) => {
  const motorcycle = { kind: 'motorcycle', displacementCcm: 689, powerKw: 54 } as const;

  expect(calculateEuros(motorcycle, season)).toBe(expectedEuros);
});
