import { sumBy } from '@/lib/sum-by';

import { findBand } from '../bands';
import type { RateSource } from '../rate-source';

export const TAX_YEARS = [2027, 2026, 2025, 2024, 2023, 2022, 2021] as const;
export const COMMUTE_MODES = ['car', 'publicTransport', 'other'] as const;

const SHORT_DISTANCE_KM = 20;
const ANNUAL_CAP_CENTS = 450_000;

const RATES_BY_TAX_YEAR = [
  { upTo: 2021, shortCentsPerKm: 30, longCentsPerKm: 35, lumpSumCents: 100_000 },
  { upTo: 2022, shortCentsPerKm: 30, longCentsPerKm: 38, lumpSumCents: 120_000 },
  { upTo: 2025, shortCentsPerKm: 30, longCentsPerKm: 38, lumpSumCents: 123_000 },
  { upTo: 2027, shortCentsPerKm: 38, longCentsPerKm: 38, lumpSumCents: 123_000 },
];

interface Commute {
  taxYear: number;
  distanceKm: number;
  dayCount: number;
  mode: (typeof COMMUTE_MODES)[number];
  ticketCents?: number | null;
}

function getTaxYearSource(taxYear: number): RateSource {
  return {
    basisKey: 'tools.commuting.basis',
    period: { from: `${taxYear}-01-01`, until: `${taxYear}-12-31` },
  };
}

function listDistanceParts({ taxYear, distanceKm, dayCount }: Commute) {
  const { shortCentsPerKm, longCentsPerKm } = findBand(RATES_BY_TAX_YEAR, taxYear);
  const fullKm = Math.floor(distanceKm);
  const hasOneRate = shortCentsPerKm === longCentsPerKm || fullKm <= SHORT_DISTANCE_KM;
  const parts = hasOneRate
    ? ([{ kind: 'all', km: fullKm, centsPerKm: shortCentsPerKm }] as const)
    : ([
        { kind: 'short', km: SHORT_DISTANCE_KM, centsPerKm: shortCentsPerKm },
        { kind: 'long', km: fullKm - SHORT_DISTANCE_KM, centsPerKm: longCentsPerKm },
      ] as const);
  return parts.map((part) => ({ ...part, cents: part.km * part.centsPerKm * dayCount }));
}

export function calculateCommutingAllowance(commute: Commute) {
  const { lumpSumCents } = findBand(RATES_BY_TAX_YEAR, commute.taxYear);
  const parts = listDistanceParts(commute);
  const distanceCents = sumBy(parts, (part) => part.cents);
  const isCapped = commute.mode !== 'car' && distanceCents > ANNUAL_CAP_CENTS;
  const flatRateCents = isCapped ? ANNUAL_CAP_CENTS : distanceCents;
  const allowanceCents = Math.max(flatRateCents, commute.ticketCents ?? 0);
  return {
    parts,
    allowanceCents,
    isCapped,
    usesTicketCosts: allowanceCents > flatRateCents,
    lumpSumCents,
    aboveLumpSumCents: Math.max(0, allowanceCents - lumpSumCents),
    source: getTaxYearSource(commute.taxYear),
  };
}

export type CommutingAllowance = ReturnType<typeof calculateCommutingAllowance>;
