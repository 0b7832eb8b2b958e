import type { RateSource } from '../rate-source';

export const STOPPING_SOURCE: RateSource = { basisKey: 'tools.stopping.basis' };

export function calculateStoppingDistance(speedKmh: number) {
  const reactionMeters = (3 * speedKmh) / 10;
  const brakingMeters = speedKmh ** 2 / 100;
  return {
    reactionMeters,
    normal: { brakingMeters, totalMeters: reactionMeters + brakingMeters },
    emergency: {
      brakingMeters: brakingMeters / 2,
      totalMeters: reactionMeters + brakingMeters / 2,
    },
  };
}
