import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import { sumBy } from '@/lib/sum-by';

import { countJourneyDays, getAnnualVignette, type Journey } from './journey';
import type { RateSource } from '../rate-source';

export const AUSTRIAN_VEHICLES = ['car', 'motorcycle'] as const;
export const AUSTRIAN_SECTIONS = [
  'brenner',
  'tauern',
  'bosruck',
  'gleinalm',
  'karawanken',
  'arlberg',
] as const;

const VIGNETTE_TYPES = ['year', 'months2', 'days10', 'day'] as const;

type Vehicle = (typeof AUSTRIAN_VEHICLES)[number];
type VignetteType = (typeof VIGNETTE_TYPES)[number];
export type AustrianSection = (typeof AUSTRIAN_SECTIONS)[number];

type VignetteTariff = Record<Vehicle, Record<VignetteType, number>> & { source: RateSource };

const TARIFF_2026 = {
  source: {
    basisKey: 'tools.austria.vignetteBasis',
    period: { from: '2025-12-01', until: '2026-11-30' },
  },
  car: { day: 960, days10: 1280, months2: 3200, year: 10_680 },
  motorcycle: { day: 380, days10: 510, months2: 1280, year: 4270 },
} satisfies VignetteTariff;

const TARIFF_2027 = {
  source: {
    basisKey: 'tools.austria.expectedVignetteBasis',
    period: { from: '2026-12-01', until: '2027-11-30' },
    isExpected: true,
  },
  car: { day: 990, days10: 1320, months2: 3310, year: 11_060 },
  motorcycle: { day: 390, days10: 520, months2: 1320, year: 4420 },
} satisfies VignetteTariff;

export const SECTION_SOURCE: RateSource = {
  basisKey: 'tools.austria.sectionBasis',
  period: { from: '2026-01-01', until: '2026-12-31' },
};

const SECTION_CENTS = {
  brenner: 1250,
  tauern: 1500,
  bosruck: 700,
  gleinalm: 1200,
  karawanken: 900,
  arlberg: 1300,
};

export interface AustrianJourney extends Journey {
  vehicle: Vehicle;
  /** Whether motorways are also used between the outbound and the return day. */
  drivesDaily: boolean;
  sections: AustrianSection[];
}

interface Vignette {
  type: VignetteType;
  firstDay: CalendarDate;
  lastDay: CalendarDate;
  cents: number;
  source: RateSource;
}

export function getVignetteLastDay(type: VignetteType, firstDay: CalendarDate): CalendarDate {
  switch (type) {
    case 'day':
      return firstDay;
    case 'days10':
      return addCalendarDays(firstDay, 9);
    case 'months2':
      return addCalendarMonths(firstDay, 2);
    case 'year':
      return getAnnualVignette(firstDay).lastDay;
  }
}

function buildVignette(type: VignetteType, firstDay: CalendarDate, vehicle: Vehicle): Vignette {
  const tariff = firstDay < TARIFF_2027.source.period.from ? TARIFF_2026 : TARIFF_2027;
  const lastDay = getVignetteLastDay(type, firstDay);
  return { type, firstDay, lastDay, cents: tariff[vehicle][type], source: tariff.source };
}

function sumCents(items: { cents: number }[]): number {
  return sumBy(items, (item) => item.cents);
}

function listMotorwayDays(journey: AustrianJourney): CalendarDate[] {
  const { outboundDate, returnDate, drivesDaily } = journey;
  if (!drivesDaily) return [outboundDate, returnDate ?? outboundDate];
  const length = countJourneyDays(journey);
  return Array.from({ length }, (_, index) => addCalendarDays(outboundDate, index));
}

/** Works backwards: the best plan from a day is one vignette plus the best plan after its end. */
function findCheapestVignettes(days: CalendarDate[], vehicle: Vehicle): Vignette[] {
  const bestPlans: Vignette[][] = [];
  for (let index = days.length - 1; index >= 0; index--) {
    const plans = VIGNETTE_TYPES.map((type) => {
      const vignette = buildVignette(type, days[index]!, vehicle);
      const nextIndex = days.findIndex((day) => day > vignette.lastDay);
      return nextIndex === -1 ? [vignette] : [vignette, ...bestPlans[nextIndex]!];
    });
    bestPlans[index] = plans.reduce((best, plan) =>
      sumCents(plan) < sumCents(best) ? plan : best,
    );
  }
  return bestPlans[0]!;
}

export function calculateAustrianTolls(journey: AustrianJourney) {
  const vignettes = findCheapestVignettes(listMotorwayDays(journey), journey.vehicle);
  const passageCount = journey.returnDate ? 2 : 1;
  const sections = journey.sections.map((section) => ({
    section,
    passageCount,
    passageCents: SECTION_CENTS[section],
    cents: passageCount * SECTION_CENTS[section],
  }));
  const sources = new Set(vignettes.map((vignette) => vignette.source));
  if (sections.length > 0) sources.add(SECTION_SOURCE);
  const totalCents = sumCents([...vignettes, ...sections]);
  return { vignettes, sections, totalCents, sources: [...sources] };
}

export type AustrianTolls = ReturnType<typeof calculateAustrianTolls>;
