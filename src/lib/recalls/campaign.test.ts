import { locales } from '@/lib/i18n/locale';

import {
  formatProductionPeriod,
  isNewRecall,
  parsePhoneNumber,
  shortenSummary,
  sortRecallsByUrgency,
} from './campaign';
import { buildRecall } from '../../../test/support/recalls';

it('moves a do-not-drive campaign to the top', () => {
  const recalls = [
    buildRecall({ campaignId: '3' }),
    buildRecall({ campaignId: '2' }),
    buildRecall({ campaignId: '1', doNotDrive: true }),
  ];

  expect(sortRecallsByUrgency(recalls).map((recall) => recall.campaignId)).toEqual(['1', '3', '2']);
});

it.each([
  ['2026-04-01', true],
  ['2026-04-02', false],
])('on %s, a campaign of 1 January is new: %s', (today, expectedResult) => {
  expect(isNewRecall(buildRecall({ date: '2026-01-01' }), today)).toBe(expectedResult);
});

it.each([
  [{ productionStartYear: 2016, productionEndYear: 2018 }, '2016–2018'],
  [{ productionStartYear: 2016, productionEndYear: 2016 }, '2016'],
  [{ productionStartYear: 2015, productionStartDate: '2015-09-28' }, 'ab 28.09.2015'],
  [{}, null],
])('formats the production period %j', (period, expectedText) => {
  expect(formatProductionPeriod(buildRecall(period), locales.de)).toBe(expectedText);
});

it.each([
  ['+49 (0)30 2312 5000', '+493023125000'],
  ['Tel. 030/23125000 (8-18 Uhr)', '03023125000'],
  ['030 23125000 / 030 23125001', '03023125000'],
  ['Bitte wenden Sie sich an eine Werkstatt.', null],
])('reads the number in the hotline "%s"', (hotline, expectedNumber) => {
  expect(parsePhoneNumber(hotline)).toBe(expectedNumber);
});

it.each([
  [
    'Acme, Inc. (Acme) is recalling certain 2021 ID.4 vehicles. A seal may leak.',
    'A seal may leak.',
  ],
  ['Acme is recalling cars with a leaking seal.', 'Acme is recalling cars with a leaking seal.'],
])('shortens the summary "%s"', (summary, expectedText) => {
  expect(shortenSummary(summary)).toBe(expectedText);
});
