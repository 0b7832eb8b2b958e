import type { FuelUnit } from '@/lib/api/generated';
import type { Database } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getMonthRange } from '@/lib/dates/period';
import {
  calculateConsumption,
  findFuelIntervals,
  type FuelInterval,
} from '@/lib/diary/consumption';
import { readFillUps } from '@/lib/diary/queries';
import type { Locale } from '@/lib/i18n/locale';
import { sumBy } from '@/lib/sum-by';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import type { EnergyType } from './costs/energy';
import type { EnergyValues } from './costs/forms';
import { VEHICLE_TAX_DEFAULTS } from './taxes/vehicle-tax-form';

const RECENT_INTERVAL_COUNT = 10;

/** The values from a vehicle's profile and diary that the tools use. */
export interface VehicleFacts extends Pick<
  Vehicle,
  'year' | 'engine' | 'fuelType' | 'inspectionDue'
> {
  /** As the vehicle tax classifies it: LPG and CNG are petrol, and hydrogen is electric. */
  energyType: EnergyType | null;
  fuelIntervals: FuelInterval[];
}

export interface Prefill<Changes> {
  changes: Changes;
  /** Selects the text that tells the user what has been filled in. */
  scope: 'nothing' | 'unsupportedFuel' | 'drive' | 'consumption' | 'registration' | 'inspection';
}

const EMPTY_PREFILL = { changes: {}, scope: 'nothing' } as const;
const UNSUPPORTED_FUEL_PREFILL = { changes: {}, scope: 'unsupportedFuel' } as const;

/** The energy calculators have no unit, price or CO2 factor for these fuels. */
function hasUnsupportedFuel({ fuelType }: VehicleFacts): boolean {
  return fuelType === 'lpg' || fuelType === 'cng' || fuelType === 'hydrogen';
}

function getEnergyType({ fuelType }: Vehicle): EnergyType | null {
  if (fuelType === null || fuelType === 'diesel') return fuelType;
  return fuelType === 'electric' || fuelType === 'hydrogen' ? 'electric' : 'petrol';
}

export function readVehicleFacts(
  database: Database,
  vehicle: Vehicle,
  today: CalendarDate,
): VehicleFacts {
  const energyType = getEnergyType(vehicle);
  const unit: FuelUnit = energyType === 'electric' ? 'kwh' : 'litre';
  const fillUps = readFillUps(database, vehicle.id, unit, getMonthRange('allTime', today));
  const fuelIntervals = findFuelIntervals(fillUps).slice(-RECENT_INTERVAL_COUNT);
  return { ...vehicle, energyType, fuelIntervals };
}

/** Reads "1395 ccm" exactly, and "1.4 TSI" as 1400. Returns "" if engine names no size. */
function parseDisplacement(engine: string): string {
  const exactCcm = /(\d\.?\d{2,3})\s?(?:ccm|cm)/i.exec(engine)?.[1];
  if (exactCcm !== undefined) return exactCcm.replace('.', '');
  const litres = /\b(\d)[.,](\d)(?!\d)/.exec(engine);
  return litres ? String(Number(`${litres[1]}${litres[2]}00`)) : '';
}

/** Clears the fields that the vehicle lacks, so that no default is mistaken for its value. */
export function prefillVehicleTax({ energyType, year, engine }: VehicleFacts) {
  const vehicle = {
    ...VEHICLE_TAX_DEFAULTS.vehicle,
    kind: energyType ?? VEHICLE_TAX_DEFAULTS.vehicle.kind,
    firstRegistration: `${year}-07-01`,
    displacementCcm: parseDisplacement(engine ?? ''),
    co2GramsPerKm: '',
    weightKg: '',
  };
  return { changes: { vehicle }, scope: 'registration' } as const;
}

function formatConsumption({ fuelIntervals }: VehicleFacts, locale: Locale): string | null {
  if (fuelIntervals.length === 0) return null;
  return locale.formatNumber(calculateConsumption(fuelIntervals), 1);
}

export function prefillEnergy(facts: VehicleFacts, energy: EnergyValues, locale: Locale) {
  if (hasUnsupportedFuel(facts)) return UNSUPPORTED_FUEL_PREFILL;
  const type = facts.energyType ?? 'petrol';
  const consumption = formatConsumption(facts, locale);
  if (consumption === null) {
    if (facts.energyType === null) return EMPTY_PREFILL;
    return { changes: { energy: { ...energy, type } }, scope: 'drive' } as const;
  }
  const source = type === 'electric' ? 'electricity' : 'fuel';
  const changes = { energy: { ...energy, type, [source]: { ...energy[source], consumption } } };
  return { changes, scope: 'consumption' } as const;
}

export function prefillMeasurement(facts: VehicleFacts, locale: Locale) {
  if (hasUnsupportedFuel(facts)) return UNSUPPORTED_FUEL_PREFILL;
  const { energyType, fuelIntervals } = facts;
  if (fuelIntervals.length === 0) {
    return energyType ? ({ changes: { energyType }, scope: 'drive' } as const) : EMPTY_PREFILL;
  }
  const distanceKm = sumBy(fuelIntervals, (interval) => interval.distanceKm);
  const quantity = sumBy(fuelIntervals, (interval) => interval.quantity);
  const changes = {
    energyType: energyType ?? 'petrol',
    distanceKm: locale.formatNumber(distanceKm),
    quantity: locale.formatNumber(quantity, 2),
    ratedConsumption: '',
  };
  return { changes, scope: 'consumption' } as const;
}

export function prefillComparedCar<Car>(
  facts: VehicleFacts,
  cars: { electric: Car; combustion: Car },
  locale: Locale,
): Prefill<Partial<typeof cars>> {
  if (hasUnsupportedFuel(facts)) return UNSUPPORTED_FUEL_PREFILL;
  const consumption = formatConsumption(facts, locale);
  if (consumption === null) return EMPTY_PREFILL;
  const drive = facts.energyType === 'electric' ? 'electric' : 'combustion';
  return { changes: { [drive]: { ...cars[drive], consumption } }, scope: 'consumption' };
}

export function prefillInspectionDue({ inspectionDue }: VehicleFacts) {
  if (inspectionDue === null) return EMPTY_PREFILL;
  const changes = {
    dueYear: inspectionDue.slice(0, 4),
    dueMonth: Number(inspectionDue.slice(5, 7)),
  };
  return { changes, scope: 'inspection' } as const;
}
