import { calculateNextDueLimits, deriveNextItemId } from './recurrence';

const YEARLY_INSURANCE = {
  dueDate: '2027-02-01',
  intervalMonths: 12,
  intervalKm: null,
  hasFixedSchedule: true,
};

it('counts the next oil change from the mileage at which it was done', () => {
  const oilChange = {
    dueDate: null,
    dueKm: 60_000,
    intervalMonths: null,
    intervalKm: 15_000,
    hasFixedSchedule: false,
  };

  const limits = calculateNextDueLimits(oilChange, { date: '2027-01-20', mileageKm: 57_000 });

  expect(limits).toEqual({ dueDate: null, dueKm: 72_000 });
});

it.each([
  ['early', '2027-01-20', '2028-02-01'],
  ['late', '2027-04-15', '2028-02-01'],
  ['more than an interval late', '2028-03-01', '2029-02-01'],
])('keeps the due day of a fixed schedule that is done %s', (_, date, expectedDueDate) => {
  const limits = calculateNextDueLimits(YEARLY_INSURANCE, { date, mileageKm: 57_000 });

  expect(limits).toEqual({ dueDate: expectedDueDate, dueKm: null });
});

it('counts from the day of completion without a fixed schedule', () => {
  const brakeFluid = { ...YEARLY_INSURANCE, intervalMonths: 24, hasFixedSchedule: false };

  const limits = calculateNextDueLimits(brakeFluid, { date: '2027-01-20', mileageKm: 57_000 });

  expect(limits.dueDate).toBe('2029-01-20');
});

it.each([
  ['0a1b2c3f-7c1e-4b52-9a64-2f0d8e5c1b77', '0a1b2c40-7c1e-4b52-9a64-2f0d8e5c1b77'],
  ['ffffffff-7c1e-4b52-9a64-2f0d8e5c1b77', '00000000-7c1e-4b52-9a64-2f0d8e5c1b77'],
])('derives the id that follows %s', (itemId, expectedId) => {
  expect(deriveNextItemId(itemId)).toBe(expectedId);
});
