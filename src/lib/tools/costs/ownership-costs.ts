import { sumBy } from '@/lib/sum-by';

import { calculateEnergyCents, type EnergyUse } from './energy';
import type { RateSource } from '../rate-source';

export const OWNERSHIP_SOURCE: RateSource = { basisKey: 'tools.ownership.basis' };

/** Insurance, tax and upkeep are annual amounts. */
interface Ownership {
  priceCents: number;
  resaleCents: number;
  yearCount: number;
  annualKm: number;
  energy: EnergyUse;
  insuranceCents: number;
  taxCents: number;
  upkeepCents: number;
}

export function calculateOwnershipCosts(ownership: Ownership) {
  const { yearCount } = ownership;
  const monthCount = yearCount * 12;
  const totalKm = ownership.annualKm * yearCount;
  const parts = [
    { kind: 'depreciation', cents: ownership.priceCents - ownership.resaleCents },
    { kind: 'energy', cents: calculateEnergyCents(totalKm, ownership.energy) },
    { kind: 'upkeep', cents: ownership.upkeepCents * yearCount },
    { kind: 'insurance', cents: ownership.insuranceCents * yearCount },
    { kind: 'tax', cents: ownership.taxCents * yearCount },
  ] as const;
  const totalCents = sumBy(parts, (part) => part.cents);
  return {
    parts: parts.map((part) => ({ ...part, monthlyCents: Math.round(part.cents / monthCount) })),
    totalCents,
    monthlyCents: Math.round(totalCents / monthCount),
    centsPerKm: Math.round(totalCents / totalKm),
  };
}
