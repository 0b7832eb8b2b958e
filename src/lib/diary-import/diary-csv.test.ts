import type { EntryContent } from '@/lib/diary/entry-content';
import { locales } from '@/lib/i18n/locale';

import { buildDiaryCsv } from './diary-csv';
import { buildEntryContent } from '../../../test/support/diary-records';

function buildRow(overrides: Partial<EntryContent>) {
  return buildDiaryCsv([buildEntryContent(overrides)], locales.de).split('\r\n')[1];
}

it('starts with a byte order mark, so that Excel reads UTF-8', () => {
  expect(buildDiaryCsv([], locales.de)).toMatch(/^\ufeffDatum;Kategorie;/);
});

it('writes German dates and decimal commas', () => {
  const row = buildRow({
    category: 'fuel',
    amountCents: 7005,
    fuelQuantity: 41.2,
    fuelUnit: 'litre',
  });

  expect(row).toBe('15.06.2025;Tanken;70,05;;41,2;l;Nein;;');
});

it('writes a refund as a number', () => {
  expect(buildRow({ amountCents: -4210 })).toContain(';-42,10;');
});

it.each(['=1+1', '+49 89 123', '-10 %', '@SUM(A1)', "'=1"])('escapes the formula %s', (note) => {
  expect(buildRow({ note })).toContain(`;'${note}`);
});

it('quotes a note with a delimiter or a quote', () => {
  expect(buildRow({ note: '17"; Alu' })).toContain(';"17""; Alu"');
});
