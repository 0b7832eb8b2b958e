import { buildPenalty, MAX_WARNING_CENTS, type PenaltyRate } from './penalty';
import { findBand } from '../bands';

export const SPEEDING_AREAS = ['inside', 'outside'] as const;
export const MEASUREMENT_METHODS = ['stationary', 'pursuit', 'deducted'] as const;

/** In km/h up to a measured 100 km/h, and in percent above. */
const TOLERANCES = { stationary: 3, pursuit: 5, deducted: 0 };
const MIN_REPEAT_EXCESS_KMH = 26;
const MIN_SUSTAINED_EXCESS_KMH = 16;

type SpeedingBand = { upTo: number; inside: PenaltyRate; outside: PenaltyRate };

/** BKat 11.3, by excess in km/h. */
const CAR_BANDS: SpeedingBand[] = [
  { upTo: 10, inside: [30], outside: [20] },
  { upTo: 15, inside: [50], outside: [40] },
  { upTo: 20, inside: [70], outside: [60] },
  { upTo: 25, inside: [115, 1], outside: [100, 1] },
  { upTo: 30, inside: [180, 1], outside: [150, 1] },
  { upTo: 40, inside: [260, 2, 1], outside: [200, 1] },
  { upTo: 50, inside: [400, 2, 1], outside: [320, 2, 1] },
  { upTo: 60, inside: [560, 2, 2], outside: [480, 2, 1] },
  { upTo: 70, inside: [700, 2, 3], outside: [600, 2, 2] },
  { upTo: Infinity, inside: [800, 2, 3], outside: [700, 2, 3] },
];

/** BKat 11.1, by excess in km/h. */
const TRAILER_BANDS: SpeedingBand[] = [
  { upTo: 10, inside: [40], outside: [30] },
  { upTo: 15, inside: [60], outside: [50] },
  { upTo: 20, inside: [160, 1], outside: [140, 1] },
  { upTo: 25, inside: [175, 1], outside: [150, 1] },
  { upTo: 30, inside: [235, 2, 1], outside: [175, 1] },
  { upTo: 40, inside: [340, 2, 1], outside: [255, 2, 1] },
  { upTo: 50, inside: [560, 2, 2], outside: [480, 2, 1] },
  { upTo: 60, inside: [700, 2, 3], outside: [600, 2, 2] },
  { upTo: Infinity, inside: [800, 2, 3], outside: [700, 2, 3] },
];

export interface SpeedingOffence {
  area: (typeof SPEEDING_AREAS)[number];
  limitKmh: number;
  measuredKmh: number;
  method: (typeof MEASUREMENT_METHODS)[number];
  hasTrailer: boolean;
  /** Lasted more than 5 minutes; counts only with a trailer. */
  isSustained: boolean;
  isRepeated: boolean;
  isIntentional: boolean;
}

function findSpeedingRate(offence: SpeedingOffence, excessKmh: number): PenaltyRate {
  if (excessKmh === 0) return [0];
  const { hasTrailer, isSustained, isRepeated, isIntentional, area } = offence;
  const minExcessKmh = hasTrailer && isSustained ? MIN_SUSTAINED_EXCESS_KMH : 0;
  const band = findBand(hasTrailer ? TRAILER_BANDS : CAR_BANDS, Math.max(excessKmh, minExcessKmh));
  const [fineEuros, points, banMonths = 0] = band[area];
  const isDoubled = isIntentional && fineEuros * 100 > MAX_WARNING_CENTS;
  const minBanMonths = isRepeated && excessKmh >= MIN_REPEAT_EXCESS_KMH ? 1 : 0;
  return [isDoubled ? 2 * fineEuros : fineEuros, points, Math.max(banMonths, minBanMonths)];
}

export function assessSpeeding(offence: SpeedingOffence) {
  const { measuredKmh, limitKmh, method } = offence;
  const toleranceKmh = Math.ceil((Math.max(measuredKmh, 100) * TOLERANCES[method]) / 100);
  const excessKmh = Math.max(0, measuredKmh - toleranceKmh - limitKmh);
  return { toleranceKmh, excessKmh, penalty: buildPenalty(findSpeedingRate(offence, excessKmh)) };
}
