import { buildDuplicateKey, findNewEntries } from './duplicates';
import { buildEntryContent } from '../../../test/support/diary-records';

const carWash = { ...buildEntryContent({ note: 'Car wash' }), importKey: null };
const editedCarWash = { ...carWash, amountCents: 1, importKey: buildDuplicateKey(carWash) };

it('keeps two identical rows of one file', () => {
  expect(findNewEntries([carWash, carWash], [])).toHaveLength(2);
});

it('matches an existing entry with only one of two identical rows', () => {
  expect(findNewEntries([carWash, carWash], [carWash])).toHaveLength(1);
});

it('keeps a row that differs only in its note', () => {
  expect(findNewEntries([{ ...carWash, note: 'Parking' }], [carWash])).toHaveLength(1);
});

it('matches the original row of an entry that was edited after its import', () => {
  expect(findNewEntries([carWash], [editedCarWash])).toEqual([]);
});

it('matches the exported row of an entry that was edited after its import', () => {
  expect(findNewEntries([editedCarWash], [editedCarWash])).toEqual([]);
});

it('matches a row whose mileage was read in another unit', () => {
  const storedCarWash = { ...carWash, mileageKm: 1609 };

  expect(findNewEntries([{ ...carWash, mileageKm: 1000 }], [storedCarWash])).toEqual([]);
});

it('matches a fill-up regardless of its note', () => {
  const fillUp = { ...carWash, category: 'fuel' as const };

  expect(findNewEntries([{ ...fillUp, note: 'Aral' }], [fillUp])).toEqual([]);
});
