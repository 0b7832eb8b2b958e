import { locales } from '@/lib/i18n/locale';

import {
  groupByDriver,
  groupByMonth,
  sumDistances,
  type TotalGroup,
  type DriverTotal,
  type MonthTotal,
} from './totals';

const TOTALS: (DriverTotal & MonthTotal)[] = [
  { driverId: 'elif', month: '2026-04', purpose: 'business', distanceKm: 10 },
  { driverId: 'jonas', month: '2026-04', purpose: 'private', distanceKm: 20 },
  { driverId: 'jonas', month: '2026-03', purpose: 'business', distanceKm: 40 },
];

function sumGroups(groups: TotalGroup[]) {
  return groups.map(({ label, totals }) => `${label}: ${sumDistances(totals)}`);
}

it('sums by purpose', () => {
  expect(sumDistances(TOTALS, 'business')).toBe(50);
});

it('sums by driver, longest distance first', () => {
  expect(sumGroups(groupByDriver(TOTALS, String))).toEqual(['jonas: 60', 'elif: 10']);
});

it('sums by month', () => {
  expect(sumGroups(groupByMonth(TOTALS, locales.en))).toEqual(['April 2026: 30', 'March 2026: 40']);
});
