import { locales } from '@/lib/i18n/locale';

import { type AustrianJourney, calculateAustrianTolls, getVignetteLastDay } from './austria';
import { calculateItalianToll } from './italy';
import { calculateSwissTolls } from './switzerland';
import { listRateCaveats } from '../rate-source';

describe('Austria', () => {
  const journey: AustrianJourney = {
    vehicle: 'car',
    outboundDate: '2026-08-01',
    returnDate: null,
    drivesDaily: false,
    sections: [],
  };

  it.each([
    ['days10', '2027-02-05', '2027-02-14'],
    ['months2', '2027-07-15', '2027-09-15'],
    ['months2', '2026-12-31', '2027-02-28'],
    ['year', '2026-11-30', '2027-01-31'],
    ['year', '2026-12-01', '2028-01-31'],
  ] as const)('ends a vignette of type %s from %s on %s', (type, firstDay, expectedDay) => {
    expect(getVignetteLastDay(type, firstDay)).toBe(expectedDay);
  });

  it.each<[Partial<AustrianJourney>, string[], number]>([
    [{ returnDate: '2026-08-10', sections: ['brenner'] }, ['days10'], 3780],
    [{ returnDate: '2026-08-15', sections: ['tauern'] }, ['day', 'day'], 4920],
    [{ returnDate: '2026-08-01' }, ['day'], 960],
    [{ sections: ['bosruck', 'gleinalm'], vehicle: 'motorcycle' }, ['day'], 2280],
    [{ returnDate: '2026-08-11', drivesDaily: true }, ['days10', 'day'], 2240],
    [{ returnDate: '2026-08-20', drivesDaily: true }, ['days10', 'days10'], 2560],
    [{ returnDate: '2026-08-21', drivesDaily: true }, ['months2'], 3200],
    [{ outboundDate: '2026-02-01', returnDate: '2026-11-30', drivesDaily: true }, ['year'], 10_680],
    [{ outboundDate: '2026-11-30', returnDate: '2026-12-20' }, ['day', 'day'], 1950],
  ])('finds the cheapest vignettes for %j', (overrides, types, totalCents) => {
    const tolls = calculateAustrianTolls({ ...journey, ...overrides });

    expect(tolls).toMatchObject({ vignettes: types.map((type) => ({ type })), totalCents });
  });

  it('marks the prices from December 2026 as expected', () => {
    const tolls = calculateAustrianTolls({ ...journey, outboundDate: '2026-12-01' });

    expect(tolls.sources).toMatchObject([{ isExpected: true }]);
  });
});

describe('Switzerland', () => {
  it.each([
    ['2026-12-20', '2027-02-10', false, 4000],
    ['2026-11-28', '2027-02-10', false, 8000],
    ['2027-07-01', '2027-07-14', true, 8000],
    ['2026-11-30', '2027-01-31', false, 4000],
    ['2026-11-30', '2027-02-01', false, 8000],
    ['2026-12-01', '2028-01-31', false, 4000],
  ])('covers %s to %s (trailer: %s)', (outboundDate, returnDate, hasTrailer, expectedCents) => {
    const tolls = calculateSwissTolls({ outboundDate, returnDate, hasTrailer, usesTunnel: false });

    expect(tolls.totalCents).toBe(expectedCents);
  });

  it('labels the price of the 2028 vignette as that of 2027', () => {
    const journey = { outboundDate: '2028-07-01', returnDate: null };

    const { sources } = calculateSwissTolls({ ...journey, hasTrailer: false, usesTunnel: false });

    expect(listRateCaveats(sources, '2028-07-01', locales.en)).toEqual(['2027 rates']);
  });

  it.each([
    [null, 3200],
    ['2026-07-30', 5100],
    ['2026-07-31', 6400],
  ])('prices the tunnel from 1 July with the return date %s', (returnDate, expectedCents) => {
    const journey = { outboundDate: '2026-07-01', returnDate, hasTrailer: false, usesTunnel: true };

    expect(calculateSwissTolls(journey).tunnelCents).toBe(expectedCents);
  });
});

describe('Italy', () => {
  it.each([
    ['a22', 'a', 85, 0, 650],
    ['a22', 'a', 207, 0, 1570],
    ['a22', 'axles3', 207, 0, 2130],
    ['a22', 'a', 207, 107, 2260],
    ['autostrade', 'b', 100, 100, 1760],
  ] as const)(
    'estimates %s, class %s, for %i + %i km',
    (operator, vehicleClass, mountain, plain, expectedCents) => {
      const journey = {
        operator,
        vehicleClass,
        distanceKm: { mountain, plain },
        isRoundTrip: false,
      };

      expect(calculateItalianToll({ ...journey, mode: 'distance' }).totalCents).toBe(expectedCents);
    },
  );

  it('doubles a published price for a round trip', () => {
    const toll = calculateItalianToll({ mode: 'route', routeIndex: 0, isRoundTrip: true });

    expect(toll.totalCents).toBe(4460);
  });
});
