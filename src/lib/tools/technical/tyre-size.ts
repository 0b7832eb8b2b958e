import type { RateSource } from '../rate-source';

export const TYRE_SIZE_SOURCE: RateSource = { basisKey: 'tools.tyreSize.basis' };

const MM_PER_INCH = 25.4;
const SIZE_PATTERN = /^(\d{3})\D*(\d{2})\D*(\d{2})$/;

interface TyreSize {
  widthMm: number;
  aspectPercent: number;
  rimInches: number;
}

export type TyreDimensions = ReturnType<typeof measureTyre>;

/** Reads a size such as "205/55 R16"; returns null unless it is plausible for a car. */
export function parseTyreSize(text: string): TyreSize | null {
  const match = SIZE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [widthMm = 0, aspectPercent = 0, rimInches = 0] = match.slice(1).map(Number);
  if (widthMm < 105 || widthMm > 405) return null;
  if (aspectPercent < 20 || aspectPercent > 95) return null;
  if (rimInches < 10 || rimInches > 26) return null;
  return { widthMm, aspectPercent, rimInches };
}

function measureTyre({ widthMm, aspectPercent, rimInches }: TyreSize) {
  const sidewallMm = (widthMm * aspectPercent) / 100;
  const rimMm = rimInches * MM_PER_INCH;
  const diameterMm = 2 * sidewallMm + rimMm;
  return { widthMm, sidewallMm, rimMm, diameterMm, circumferenceMm: Math.PI * diameterMm };
}

export function compareTyreSizes(originalSize: TyreSize, replacementSize: TyreSize) {
  const original = measureTyre(originalSize);
  const replacement = measureTyre(replacementSize);
  const diameterRatio = replacement.diameterMm / original.diameterMm;
  return {
    original,
    replacement,
    deviationPercent: (diameterRatio - 1) * 100,
    speedAt100Kmh: diameterRatio * 100,
    rideHeightChangeMm: (replacement.diameterMm - original.diameterMm) / 2,
  };
}
