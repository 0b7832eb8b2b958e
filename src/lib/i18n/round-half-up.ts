// A double is exact to 15 digits; further digits are the error of a calculation.
const SIGNIFICANT_DIGITS = 15;

/** Rounds a tie away from zero. On iOS, Intl.NumberFormat would round it to the even digit. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  const scaledValue = Number((Math.abs(value) * factor).toPrecision(SIGNIFICANT_DIGITS));
  return (Math.sign(value) * Math.round(scaledValue)) / factor;
}
