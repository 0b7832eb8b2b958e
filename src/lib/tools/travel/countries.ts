import type { RateSource } from '../rate-source';

export const TRAVEL_RULE_SOURCES: RateSource[] = [
  { basisKey: 'tools.travelCheck.speedBasis', checkedOn: '2026-02-04' },
  { basisKey: 'tools.travelCheck.tollBasis', period: { from: '2026-01-01', until: '2026-12-31' } },
];

export const ROAD_TYPES = ['town', 'rural', 'expressway', 'motorway'] as const;

/** Speed limits in km/h and alcohol limits in ‰. A limit that no source confirms is absent. */
interface CountryRules {
  town: number;
  rural: number;
  expressway?: number;
  motorway: number;
  alcohol: number;
  noviceAlcohol?: number;
}

const RULES = {
  at: { town: 50, rural: 100, expressway: 100, motorway: 130, alcohol: 0.5, noviceAlcohol: 0.1 },
  be: { town: 50, rural: 70, expressway: 120, motorway: 120, alcohol: 0.5, noviceAlcohol: 0.5 },
  ch: { town: 50, rural: 80, expressway: 100, motorway: 120, alcohol: 0.5 },
  cz: { town: 50, rural: 90, expressway: 110, motorway: 130, alcohol: 0, noviceAlcohol: 0 },
  dk: { town: 50, rural: 80, expressway: 80, motorway: 130, alcohol: 0.5 },
  es: { town: 30, rural: 90, motorway: 120, alcohol: 0.5, noviceAlcohol: 0.3 },
  fr: { town: 50, rural: 80, expressway: 110, motorway: 130, alcohol: 0.5, noviceAlcohol: 0.2 },
  hr: { town: 50, rural: 90, expressway: 110, motorway: 130, alcohol: 0.5, noviceAlcohol: 0 },
  hu: { town: 50, rural: 90, expressway: 110, motorway: 130, alcohol: 0, noviceAlcohol: 0 },
  it: { town: 50, rural: 90, expressway: 110, motorway: 130, alcohol: 0.5, noviceAlcohol: 0 },
  lu: { town: 50, rural: 90, motorway: 130, alcohol: 0.5, noviceAlcohol: 0.2 },
  nl: { town: 50, rural: 80, expressway: 100, motorway: 100, alcohol: 0.5, noviceAlcohol: 0.2 },
  pl: { town: 50, rural: 90, expressway: 100, motorway: 140, alcohol: 0.2, noviceAlcohol: 0.2 },
  si: { town: 50, rural: 90, expressway: 110, motorway: 130, alcohol: 0.5, noviceAlcohol: 0 },
};

export type CountryCode = keyof typeof RULES;

export const COUNTRY_CODES = Object.keys(RULES) as CountryCode[];

export function getCountryRules(country: CountryCode): CountryRules {
  return RULES[country];
}
