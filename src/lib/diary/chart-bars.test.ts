import { buildChartBars } from './chart-bars';
import type { MonthlyCost } from './cost-summary';

function buildFuelCost(month: string, amountCents: number): MonthlyCost {
  return { month, category: 'fuel', amountCents, minMileageKm: null, maxMileageKm: null };
}

it('keeps an empty bar for a month without costs', () => {
  const costs = [buildFuelCost('2026-12', 6430)];

  const bars = buildChartBars(costs, { firstMonth: '2026-02', lastMonth: '2027-01' });

  expect(bars).toHaveLength(12);
  expect(bars.slice(-2)).toEqual([
    { key: '2026-12', unit: 'month', groupCosts: [{ group: 'fuel', amountCents: 6430 }] },
    { key: '2027-01', unit: 'month', groupCosts: [] },
  ]);
});

it('sums by year if the range is longer than 12 months', () => {
  const costs = [
    buildFuelCost('2026-01', 5000),
    buildFuelCost('2026-12', 6000),
    buildFuelCost('2027-01', 7000),
  ];

  const bars = buildChartBars(costs, { firstMonth: '2026-01', lastMonth: '2027-01' });

  expect(bars).toEqual([
    { key: '2026', unit: 'year', groupCosts: [{ group: 'fuel', amountCents: 11_000 }] },
    { key: '2027', unit: 'year', groupCosts: [{ group: 'fuel', amountCents: 7000 }] },
  ]);
});
