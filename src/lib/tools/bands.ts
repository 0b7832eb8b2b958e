/** A row of a table in ascending order; upTo is inclusive. */
interface Band {
  upTo: number;
}

export interface MarginalBand extends Band {
  centsPerUnit: number;
}

export function findBand<Row extends Band>(bands: readonly Row[], value: number): Row {
  const band = bands.find(({ upTo }) => value <= upTo);
  if (!band) throw new RangeError(`value=${value} is above the last band`);
  return band;
}

/** Charges each unit at the rate of the band in which it lies. */
export function sumMarginalBands(bands: readonly MarginalBand[], unitCount: number): number {
  return bands.reduce((cents, { upTo, centsPerUnit }, index) => {
    const lowerBound = bands[index - 1]?.upTo ?? 0;
    return cents + Math.max(0, Math.min(unitCount, upTo) - lowerBound) * centsPerUnit;
  }, 0);
}
