import type { MarginalBand } from '../bands';
import type { RateSource } from '../rate-source';

export const VEHICLE_TAX_SOURCE: RateSource = {
  basisKey: 'tools.vehicleTax.basis',
  period: { from: '2026-01-01', until: '2027-12-31' },
};

export const CO2_TARIFF_START = '2008-11-05';
export const EMISSION_CLASS_TARIFF_END = '2009-06-30';

export const CAR_UNIT_CCM = 100;
export const DISPLACEMENT_CENTS = { petrol: 200, diesel: 950 };

export const EMISSION_CLASSES = ['euro3', 'euro2', 'euro1', 'ozoneExempt', 'other'] as const;
export const EMISSION_CLASS_CENTS = {
  euro3: { petrol: 675, diesel: 1544 },
  euro2: { petrol: 736, diesel: 1605 },
  euro1: { petrol: 1513, diesel: 2735 },
  ozoneExempt: { petrol: 2107, diesel: 3329 },
  other: { petrol: 2536, diesel: 3758 },
};

function buildFlatCo2Bands(taxFreeGrams: number): MarginalBand[] {
  return [
    { upTo: taxFreeGrams, centsPerUnit: 0 },
    { upTo: Infinity, centsPerUnit: 200 },
  ];
}

/** Newest first. A unit is 1 g/km, and the first band is tax-free. */
export const CO2_TARIFFS = [
  {
    registeredFrom: '2021-01-01',
    bands: [
      { upTo: 95, centsPerUnit: 0 },
      { upTo: 115, centsPerUnit: 200 },
      { upTo: 135, centsPerUnit: 220 },
      { upTo: 155, centsPerUnit: 250 },
      { upTo: 175, centsPerUnit: 290 },
      { upTo: 195, centsPerUnit: 340 },
      { upTo: Infinity, centsPerUnit: 400 },
    ],
  },
  { registeredFrom: '2014-01-01', bands: buildFlatCo2Bands(95) },
  { registeredFrom: '2012-01-01', bands: buildFlatCo2Bands(110) },
  { registeredFrom: CO2_TARIFF_START, bands: buildFlatCo2Bands(120) },
];

export const ELECTRIC_EXEMPTION = {
  registeredFrom: '2011-05-18',
  registeredUntil: '2030-12-31',
  yearCount: 10,
  latestEnd: '2035-12-31',
};

export const MOTORCYCLE_TARIFF = {
  unitCcm: 25,
  centsPerUnit: 184,
  maxExemptCcm: 125,
  maxExemptKw: 11,
};

export const HISTORIC_CENTS = { historicCar: 19_173, historicMotorcycle: 4602 };

export const WEIGHT_UNIT_KG = 200;

export interface WeightTariff {
  bands: MarginalBand[];
  maxCents?: number;
}

function buildWeightBand(upToKg: number, centsPerUnit: number): MarginalBand {
  return { upTo: Math.ceil(upToKg / WEIGHT_UNIT_KG), centsPerUnit };
}

export const MAX_VAN_WEIGHT_KG = 3500;

export const VAN_TARIFF: WeightTariff = {
  bands: [
    buildWeightBand(2000, 1125),
    buildWeightBand(3000, 1202),
    buildWeightBand(MAX_VAN_WEIGHT_KG, 1278),
  ],
};

export const TRAILER_TARIFF: WeightTariff = {
  bands: [buildWeightBand(Infinity, 746)],
  maxCents: 37_324,
};

export const MOTORHOME_CLASSES = ['s4', 's2', 's1'] as const;
export const MOTORHOME_TARIFFS = {
  s4: { bands: [buildWeightBand(2000, 1600), buildWeightBand(Infinity, 1000)], maxCents: 80_000 },
  s2: { bands: [buildWeightBand(2000, 2400), buildWeightBand(Infinity, 1000)], maxCents: 100_000 },
  s1: {
    bands: [
      buildWeightBand(2000, 4000),
      buildWeightBand(5000, 1000),
      buildWeightBand(12_000, 1500),
      buildWeightBand(Infinity, 2500),
    ],
  },
};
