import { type RateSource, STATUTES_CHECKED_ON } from '../rate-source';

export const CO2_SOURCE: RateSource = {
  basisKey: 'tools.energy.basis',
  checkedOn: STATUTES_CHECKED_ON,
};

export const ENERGY_TYPES = ['petrol', 'diesel', 'electric'] as const;
export type EnergyType = (typeof ENERGY_TYPES)[number];

export const ENERGY_UNITS = { petrol: 'l', diesel: 'l', electric: 'kWh' };

/** Exhaust emissions only. */
const CO2_GRAMS_PER_UNIT = { petrol: 2390, diesel: 2680, electric: 0 };

export interface EnergyUse {
  /** Litres or kWh per 100 km, with at most two decimals. */
  consumption: number;
  /** Euros per litre or kWh, with at most three decimals. */
  unitPrice: number;
}

/** Multiplies integers and rounds half up once; distanceKm has at most one decimal. */
export function calculateEnergyCents(distanceKm: number, { consumption, unitPrice }: EnergyUse) {
  const microCents =
    Math.round(distanceKm * 10) * Math.round(consumption * 100) * Math.round(unitPrice * 1000);
  return Math.round(microCents / 1_000_000);
}

function calculateCo2Kg(energyType: EnergyType, quantity: number): number {
  return (quantity * CO2_GRAMS_PER_UNIT[energyType]) / 1000;
}

interface Trip {
  distanceKm: number;
  isRoundTrip: boolean;
  personCount: number;
  energy: EnergyUse & { type: EnergyType };
}

export function calculateTripCosts({ distanceKm, isRoundTrip, personCount, energy }: Trip) {
  const totalKm = isRoundTrip ? 2 * distanceKm : distanceKm;
  const quantity = (totalKm * energy.consumption) / 100;
  const totalCents = calculateEnergyCents(totalKm, energy);
  return {
    totalKm,
    quantity,
    totalCents,
    centsPerPerson: Math.round(totalCents / personCount),
    centsPer100Km: calculateEnergyCents(100, energy),
    co2Kg: calculateCo2Kg(energy.type, quantity),
  };
}

interface Measurement {
  energyType: EnergyType;
  distanceKm: number;
  quantity: number;
  annualKm: number;
  ratedConsumption: number | null;
}

export function evaluateMeasurement(measurement: Measurement) {
  const { energyType, distanceKm, quantity, annualKm, ratedConsumption } = measurement;
  const consumption = (quantity * 100) / distanceKm;
  const annualQuantity = (quantity * annualKm) / distanceKm;
  const co2Kg = calculateCo2Kg(energyType, quantity);
  return {
    consumption,
    co2Kg,
    co2GramsPerKm: (co2Kg * 1000) / distanceKm,
    annualQuantity,
    annualCo2Kg: calculateCo2Kg(energyType, annualQuantity),
    deviationPercent: ratedConsumption === null ? null : (consumption / ratedConsumption - 1) * 100,
  };
}

export type ConsumptionResult = ReturnType<typeof evaluateMeasurement>;
