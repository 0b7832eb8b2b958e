import type { PenaltyRate } from './penalty';
import { findBand } from '../bands';

/** Up to this speed, the catalogue grades by consequence instead of by distance. */
export const MAX_UNGRADED_SPEED_KMH = 80;

const LOW_SPEED_EUROS = { none: 25, endangerment: 30, damage: 35 };
const UNGRADED_HIGH_SPEED_EUROS = 35;
const GRADED_TENTH_COUNT = 5;

/** BKat 12.5 to 12.7, by speed. The index is the full tenths of half the speed that were kept. */
const GRADED_BANDS: { upTo: number; fineEuros: number[]; banMonths: number[] }[] = [
  { upTo: 100, fineEuros: [320, 240, 160, 100, 75], banMonths: [0, 0, 0, 0, 0] },
  { upTo: 130, fineEuros: [320, 240, 160, 100, 75], banMonths: [3, 2, 1, 0, 0] },
  { upTo: Infinity, fineEuros: [400, 320, 240, 180, 100], banMonths: [3, 2, 1, 0, 0] },
];

export interface FollowingDistance {
  speedKmh: number;
  /** Has at most one decimal. */
  distanceMeters: number;
  consequence: keyof typeof LOW_SPEED_EUROS;
}

function countKeptTenths({ speedKmh, distanceMeters }: FollowingDistance): number {
  return Math.floor((2 * Math.round(distanceMeters * 10)) / speedKmh);
}

/** False where the catalogue leaves it to the police to decide what is too close. */
export function isDistanceGraded(offence: FollowingDistance): boolean {
  return offence.speedKmh > MAX_UNGRADED_SPEED_KMH && countKeptTenths(offence) < GRADED_TENTH_COUNT;
}

export function findDistanceRate(offence: FollowingDistance): PenaltyRate {
  const { speedKmh, distanceMeters, consequence } = offence;
  if (distanceMeters >= speedKmh / 2) return [0];
  if (speedKmh <= MAX_UNGRADED_SPEED_KMH) return [LOW_SPEED_EUROS[consequence]];
  if (!isDistanceGraded(offence)) return [UNGRADED_HIGH_SPEED_EUROS];
  const band = findBand(GRADED_BANDS, speedKmh);
  const index = countKeptTenths(offence);
  const banMonths = band.banMonths[index]!;
  return [band.fineEuros[index]!, banMonths > 0 ? 2 : 1, banMonths];
}
