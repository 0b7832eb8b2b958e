import { locales } from '@/lib/i18n/locale';

import { describeValidity, listRateCaveats, type RateSource } from './rate-source';

const SOURCE: RateSource = {
  basisKey: 'tools.basis',
  period: { from: '2026-01-01', until: '2026-12-31' },
};

it('has no caveat on the last day of the period', () => {
  expect(listRateCaveats([SOURCE], '2026-12-31', locales.de)).toEqual([]);
});

it('labels a rate with its year after the period', () => {
  expect(listRateCaveats([SOURCE], '2027-01-01', locales.de)).toEqual(['Stand 2026']);
});

it('labels a projected rate as expected', () => {
  const caveats = listRateCaveats([{ ...SOURCE, isExpected: true }], '2026-06-01', locales.de);

  expect(caveats).toEqual(['Voraussichtlich']);
});

it('describes the period with both dates', () => {
  expect(describeValidity(SOURCE, locales.de)).toBe('Gültig vom 01.01.2026 bis 31.12.2026');
});
