import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/lib/dates/calendar-date';

import { findDistanceRate, type FollowingDistance } from './following-distance';
import { findParkingRate, type ParkingOffence } from './parking';
import { buildPenalty, type Penalty, type PenaltyRate } from './penalty';
import { findBand } from '../bands';

export const OFFENCE_KINDS = [
  'redLight',
  'distance',
  'phone',
  'alcohol',
  'parking',
  'inspection',
] as const;

export const CONSEQUENCES = ['none', 'endangerment', 'damage'] as const;
export const PRIOR_ENTRIES = ['none', 'one', 'several'] as const;

type Consequence = (typeof CONSEQUENCES)[number];
type PriorEntries = (typeof PRIOR_ENTRIES)[number];

/** BKat 132, 132.3 and 246. */
const RATES: Record<'shortRed' | 'longRed' | 'phone', Record<Consequence, PenaltyRate>> = {
  shortRed: { none: [90, 1], endangerment: [200, 2, 1], damage: [240, 2, 1] },
  longRed: { none: [200, 2, 1], endangerment: [320, 2, 1], damage: [360, 2, 1] },
  phone: { none: [100, 1], endangerment: [150, 2, 1], damage: [200, 2, 1] },
};

/** BKat 241 and 243b. */
const ALCOHOL_RATES: Record<PriorEntries | 'novice', PenaltyRate> = {
  none: [500, 2, 1],
  one: [1000, 2, 3],
  several: [1500, 2, 3],
  novice: [250, 1],
};
const MIN_PER_MILLE = { crimeIfImpaired: 0.3, offence: 0.5, crime: 1.1 };

/** A court sets the amount by income, so a crime has points only. */
const CRIME_RATE: PenaltyRate = [0, 3];

/** BKat 186.2, by months overdue. */
const INSPECTION_BANDS: { upTo: number; rate: PenaltyRate }[] = [
  { upTo: 2, rate: [0] },
  { upTo: 4, rate: [15] },
  { upTo: 8, rate: [25] },
  { upTo: Infinity, rate: [60, 1] },
];

interface AlcoholOffence {
  kind: 'alcohol';
  perMille: number;
  priorEntries: PriorEntries;
  isNovice: boolean;
  isImpaired: boolean;
}

interface InspectionOffence {
  kind: 'inspection';
  dueMonth: number;
  dueYear: number;
}

export type Offence =
  | { kind: 'redLight'; isLongRed: boolean; consequence: Consequence }
  | { kind: 'phone'; consequence: Consequence }
  | ({ kind: 'distance' } & FollowingDistance)
  | ({ kind: 'parking' } & ParkingOffence)
  | AlcoholOffence
  | InspectionOffence;

export function isCrime(offence: Offence): boolean {
  if (offence.kind !== 'alcohol') return false;
  return offence.perMille >= MIN_PER_MILLE[offence.isImpaired ? 'crimeIfImpaired' : 'crime'];
}

export function countOverdueMonths({ dueYear, dueMonth }: InspectionOffence, today: CalendarDate) {
  return Math.max(0, differenceInCalendarMonths(parseISO(today), new Date(dueYear, dueMonth - 1)));
}

/** FeV Anlage 12. */
export function getProbationClass({ kind }: Offence): 'A' | 'B' {
  return kind === 'parking' || kind === 'inspection' ? 'B' : 'A';
}

function findAlcoholRate(offence: AlcoholOffence): PenaltyRate {
  if (isCrime(offence)) return CRIME_RATE;
  if (offence.perMille >= MIN_PER_MILLE.offence) return ALCOHOL_RATES[offence.priorEntries];
  return offence.isNovice && offence.perMille > 0 ? ALCOHOL_RATES.novice : [0];
}

function findOffenceRate(offence: Offence, today: CalendarDate): PenaltyRate {
  switch (offence.kind) {
    case 'redLight':
      return RATES[offence.isLongRed ? 'longRed' : 'shortRed'][offence.consequence];
    case 'phone':
      return RATES.phone[offence.consequence];
    case 'distance':
      return findDistanceRate(offence);
    case 'alcohol':
      return findAlcoholRate(offence);
    case 'parking':
      return findParkingRate(offence);
    case 'inspection':
      return findBand(INSPECTION_BANDS, countOverdueMonths(offence, today)).rate;
  }
}

export function assessOffence(offence: Offence, today: CalendarDate): Penalty {
  return buildPenalty(findOffenceRate(offence, today));
}
