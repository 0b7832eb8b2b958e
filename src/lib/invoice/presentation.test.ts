import { locales } from '@/lib/i18n/locale';

import { buildComparisonBadge, listFuelFigures } from './presentation';

const FUEL = { quantity: 41.2, unit: 'litre', amountCents: 7000 } as const;

it('states by how much an amount exceeds its market range', () => {
  const marketRange = { minCents: 6000, maxCents: 12_000 };

  const badge = buildComparisonBadge(
    { amountCents: 15_351, marketRange, level: 'high' },
    locales.en,
  );

  expect(badge.label).toBe('€33.51 over');
});

it.each([
  ['EUR', '1.699\u00a0€/l'],
  ['CHF', '1.699\u00a0CHF/l'],
])('computes the unit price of a fuel receipt in %s', (currency, expectedValue) => {
  const figures = listFuelFigures({ fuel: FUEL, currency }, locales.en);

  expect(figures).toContainEqual({ label: 'Unit price', value: expectedValue });
});
