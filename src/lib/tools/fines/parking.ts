import type { PenaltyRate } from './penalty';

export const PARKING_VIOLATIONS = [
  'noTicket',
  'prohibitedStopping',
  'noStoppingZone',
  'narrowSpot',
  'footway',
  'junction',
  'busLane',
  'secondRowStopping',
  'secondRowParking',
  'reservedBay',
  'fireAccess',
] as const;

export const OVERSTAY_DURATIONS = ['minutes30', 'hours1', 'hours2', 'hours3', 'longer'] as const;

export type ParkingViolation = (typeof PARKING_VIOLATIONS)[number];

interface ParkingRates {
  basic: PenaltyRate;
  obstructing?: PenaltyRate;
}

interface ParkingRule extends ParkingRates {
  long?: ParkingRates & { afterMinutes: 15 | 60 | 180 };
}

/** BKat 63. */
const OVERSTAY_EUROS = { minutes30: 20, hours1: 25, hours2: 30, hours3: 35, longer: 40 };

/** BKat 51 to 58. */
export const PARKING_RULES: Record<Exclude<ParkingViolation, 'noTicket'>, ParkingRule> = {
  prohibitedStopping: { basic: [20], obstructing: [35] },
  noStoppingZone: {
    basic: [25],
    obstructing: [40],
    long: { afterMinutes: 60, basic: [40], obstructing: [50] },
  },
  narrowSpot: {
    basic: [35],
    obstructing: [55],
    long: { afterMinutes: 60, basic: [55], obstructing: [55] },
  },
  footway: {
    basic: [55],
    obstructing: [70, 1],
    long: { afterMinutes: 60, basic: [70, 1], obstructing: [80, 1] },
  },
  junction: {
    basic: [10],
    obstructing: [15],
    long: { afterMinutes: 180, basic: [20], obstructing: [30] },
  },
  busLane: {
    basic: [55],
    obstructing: [70],
    long: { afterMinutes: 180, basic: [70], obstructing: [80] },
  },
  secondRowStopping: { basic: [55], obstructing: [70, 1] },
  secondRowParking: {
    basic: [55],
    obstructing: [80, 1],
    long: { afterMinutes: 15, basic: [85, 1], obstructing: [90, 1] },
  },
  reservedBay: { basic: [55] },
  fireAccess: { basic: [55], obstructing: [100, 1] },
};

export interface ParkingOffence {
  violation: ParkingViolation;
  overstay: (typeof OVERSTAY_DURATIONS)[number];
  isObstructing: boolean;
  isLong: boolean;
}

export function findParkingRate(offence: ParkingOffence): PenaltyRate {
  if (offence.violation === 'noTicket') return [OVERSTAY_EUROS[offence.overstay]];
  const rule = PARKING_RULES[offence.violation];
  const rates = offence.isLong && rule.long ? rule.long : rule;
  return offence.isObstructing && rates.obstructing ? rates.obstructing : rates.basic;
}
