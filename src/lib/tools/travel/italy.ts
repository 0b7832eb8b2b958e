import { sumBy } from '@/lib/sum-by';

import type { RateSource } from '../rate-source';

const TARIFF_PERIOD = { from: '2026-01-01', until: '2026-12-31' };
const RATE_SOURCE: RateSource = { basisKey: 'tools.italy.rateBasis', period: TARIFF_PERIOD };
const ROUTE_SOURCE: RateSource = { basisKey: 'tools.italy.routeBasis', period: TARIFF_PERIOD };

export const ITALIAN_OPERATORS = ['a22', 'autostrade'] as const;
export const ITALIAN_CLASSES = ['a', 'b', 'axles3', 'axles4', 'axles5'] as const;
const TERRAINS = ['mountain', 'plain'] as const;

const ROUNDING_STEP_CENTS = 10;

/** Thousandths of a cent per km, including VAT. */
const RATES = {
  autostrade: {
    plain: { a: 7869, b: 8054, axles3: 10_615, axles4: 16_108, axles5: 19_034 },
    mountain: { a: 9315, b: 9536, axles3: 12_320, axles4: 18_922, axles5: 22_437 },
  },
  a22: {
    plain: { a: 6412, b: 6564, axles3: 8901, axles4: 13_277, axles5: 15_607 },
    mountain: { a: 7592, b: 7770, axles3: 10_289, axles4: 15_565, axles5: 18_378 },
  },
};

/** Published one-way prices for class A. The names are those on the toll stations. */
export const ITALIAN_ROUTES = [
  { name: 'Milano Est – Venezia Mestre', cents: 2230 },
  { name: 'Genova Bolzaneto – Milano Ovest', cents: 1070 },
  { name: 'Bologna Borgo Panigale – Verona Sud', cents: 960 },
  { name: 'Bologna Casalecchio – Firenze Nord', cents: 890 },
  { name: 'Bologna San Lazzaro – Ancona Nord', cents: 1570 },
  { name: 'Firenze Sud – Roma Nord', cents: 2000 },
  { name: 'Napoli Nord – Roma Est', cents: 1780 },
  { name: 'Napoli – Bari Nord', cents: 2160 },
];

interface DistanceJourney {
  mode: 'distance';
  operator: (typeof ITALIAN_OPERATORS)[number];
  vehicleClass: (typeof ITALIAN_CLASSES)[number];
  distanceKm: Record<(typeof TERRAINS)[number], number>;
}

export type ItalianJourney = (DistanceJourney | { mode: 'route'; routeIndex: number }) & {
  isRoundTrip: boolean;
};

function estimateToll({ operator, vehicleClass, distanceKm }: DistanceJourney) {
  const parts = TERRAINS.map((terrain) => {
    const rate = RATES[operator][terrain][vehicleClass];
    const km = distanceKm[terrain];
    return { terrain, km, centsPerKm: rate / 1000, milliCents: km * rate };
  });
  const stepCount = sumBy(parts, (part) => part.milliCents) / (ROUNDING_STEP_CENTS * 1000);
  return { parts, oneWayCents: Math.round(stepCount) * ROUNDING_STEP_CENTS, source: RATE_SOURCE };
}

export function calculateItalianToll(journey: ItalianJourney) {
  const toll =
    journey.mode === 'distance'
      ? estimateToll(journey)
      : { parts: [], oneWayCents: ITALIAN_ROUTES[journey.routeIndex]!.cents, source: ROUTE_SOURCE };
  return { ...toll, totalCents: toll.oneWayCents * (journey.isRoundTrip ? 2 : 1) };
}

export type ItalianToll = ReturnType<typeof calculateItalianToll>;
