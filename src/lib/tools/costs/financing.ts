import type { RateSource } from '../rate-source';

export const FINANCING_SOURCE: RateSource = { basisKey: 'tools.financing.basis' };

interface Financing {
  priceCents: number;
  downPaymentCents: number;
  /** Due together with the last instalment. */
  balloonCents: number;
  effectiveRatePercent: number;
  monthCount: number;
}

function calculateAnnuity(loanCents: number, financing: Financing): number {
  const { balloonCents, effectiveRatePercent, monthCount } = financing;
  if (effectiveRatePercent === 0) return (loanCents - balloonCents) / monthCount;
  const monthlyRate = (1 + effectiveRatePercent / 100) ** (1 / 12) - 1;
  const discountFactor = (1 + monthlyRate) ** -monthCount;
  return ((loanCents - balloonCents * discountFactor) * monthlyRate) / (1 - discountFactor);
}

export function calculateFinancing(financing: Financing) {
  const loanCents = financing.priceCents - financing.downPaymentCents;
  const annuityCents = calculateAnnuity(loanCents, financing);
  // A bank settles the rounding difference with the last instalment, so the sum is not affected.
  const instalmentSumCents = Math.round(annuityCents * financing.monthCount);
  const interestCents = instalmentSumCents + financing.balloonCents - loanCents;
  return {
    loanCents,
    instalmentCents: Math.round(annuityCents),
    instalmentSumCents,
    interestCents,
    totalCents: financing.priceCents + interestCents,
  };
}
