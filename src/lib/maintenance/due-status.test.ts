import { getDueStatus } from './due-status';

const CURRENT = { date: '2027-01-09', mileageKm: 84_000 };

it.each([
  ['2027-01-08', 'overdue'],
  ['2027-01-09', 'soon'],
  ['2027-02-08', 'soon'],
  ['2027-02-09', 'later'],
])('rates the due date %s as %s', (dueDate, expectedLevel) => {
  expect(getDueStatus({ dueDate, dueKm: null }, CURRENT).level).toBe(expectedLevel);
});

it.each([
  [83_999, 'overdue'],
  [84_000, 'soon'],
  [85_500, 'soon'],
  [85_501, 'later'],
])('rates the due mileage %d as %s', (dueKm, expectedLevel) => {
  expect(getDueStatus({ dueDate: null, dueKm }, CURRENT).level).toBe(expectedLevel);
});

it('follows the limit that is reached first', () => {
  const status = getDueStatus({ dueDate: '2027-09-01', dueKm: 84_800 }, CURRENT);

  expect(status).toMatchObject({ level: 'soon', unit: 'km', remaining: 800 });
});
