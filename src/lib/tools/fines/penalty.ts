import { type RateSource, STATUTES_CHECKED_ON } from '../rate-source';

export const FINES_SOURCE: RateSource = {
  basisKey: 'tools.penalty.basis',
  checkedOn: STATUTES_CHECKED_ON,
};

/** Up to this amount, a fine is a warning without fees (OWiG § 56). */
export const MAX_WARNING_CENTS = 5500;

const FEE_PERCENT = 5;
const MIN_FEE_CENTS = 2500;
const DELIVERY_CENTS = 350;

/** A cell of the catalogue of fines. */
export type PenaltyRate = readonly [fineEuros: number, points?: number, banMonths?: number];

export interface Penalty {
  fineCents: number;
  feeCents: number;
  totalCents: number;
  points: number;
  banMonths: number;
}

function calculateFeeCents(fineCents: number): number {
  if (fineCents <= MAX_WARNING_CENTS) return 0;
  return Math.max(MIN_FEE_CENTS, (fineCents * FEE_PERCENT) / 100) + DELIVERY_CENTS;
}

export function buildPenalty([fineEuros, points = 0, banMonths = 0]: PenaltyRate): Penalty {
  const fineCents = fineEuros * 100;
  const feeCents = calculateFeeCents(fineCents);
  return { fineCents, feeCents, totalCents: fineCents + feeCents, points, banMonths };
}
