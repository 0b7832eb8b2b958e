export const SPOT_POSITION = { latitude: 48.1389, longitude: 11.5778 };
/** 240 m south-west of SPOT_POSITION. */
export const USER_POSITION = { latitude: 48.137375, longitude: 11.575516 };

export function buildSpotValues(note: string, minutesAgo = 0) {
  const savedAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return { ...SPOT_POSITION, isApproximate: false, note, savedAt };
}
