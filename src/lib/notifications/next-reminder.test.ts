import { findNextReminder } from './next-reminder';

const ALL_ENABLED = { inspection: true, insurance: true, recall: true };
const GOLF = { id: 'golf', isSold: false, inspectionDue: '2027-03-31', insuranceDue: '2027-07-01' };

it.each([
  ['2027-03-17', '2027-03-17'],
  ['2027-03-18', '2027-03-30'],
  ['2027-03-31', '2027-06-17'],
  ['2027-07-01', undefined],
])('on %s finds the reminder of %s', (today, expectedDate) => {
  expect(findNextReminder([GOLF], ALL_ENABLED, today)?.date).toBe(expectedDate);
});

it('finds the earliest reminder of all vehicles', () => {
  const polo = { ...GOLF, id: 'polo', inspectionDue: null, insuranceDue: '2027-02-01' };

  const reminder = findNextReminder([GOLF, polo], ALL_ENABLED, '2027-01-01');

  expect(reminder).toEqual({ vehicleId: 'polo', kind: 'insurance', date: '2027-01-18' });
});

it('skips a disabled kind', () => {
  const reminder = findNextReminder([GOLF], { ...ALL_ENABLED, inspection: false }, '2027-01-01');

  expect(reminder?.kind).toBe('insurance');
});

it('skips a sold vehicle', () => {
  expect(findNextReminder([{ ...GOLF, isSold: true }], ALL_ENABLED, '2027-01-01')).toBeUndefined();
});
