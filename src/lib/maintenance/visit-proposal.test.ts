import type { DueLimits } from './due-status';
import { proposeWorkshopVisit } from './visit-proposal';

const CURRENT = { date: '2027-01-09', mileageKm: 84_000 };

function buildItem(limits: Partial<DueLimits>): DueLimits {
  return { dueDate: null, dueKm: null, ...limits };
}

it.each([
  ['10 days', { dueDate: '2027-03-11' }],
  ['30 days', { dueDate: '2027-03-31' }],
  ['1,500 km', { dueKm: 91_500 }],
])('groups items due %s apart into one visit', (_, limits) => {
  const oilChange = buildItem({ dueDate: '2027-03-01', dueKm: 90_000 });
  const brakeFluid = buildItem(limits);

  const visit = proposeWorkshopVisit([brakeFluid, oilChange], CURRENT);

  expect(visit).toEqual({ items: [oilChange, brakeFluid], laterItems: [] });
});

it.each([
  ['31 days', { dueDate: '2027-04-01' }],
  ['1,501 km', { dueKm: 91_501 }],
])('lists an item due %s after the most urgent one as later', (_, limits) => {
  const oilChange = buildItem({ dueDate: '2027-03-01', dueKm: 90_000 });
  const brakeFluid = buildItem(limits);

  const visit = proposeWorkshopVisit([brakeFluid, oilChange], CURRENT);

  expect(visit).toEqual({ items: [oilChange], laterItems: [brakeFluid] });
});

it('does not chain items that are each 25 days after the previous one', () => {
  const items = ['2027-03-01', '2027-03-26', '2027-04-20'].map((dueDate) => buildItem({ dueDate }));

  expect(proposeWorkshopVisit(items, CURRENT).laterItems).toEqual([items[2]]);
});

it('groups a long overdue item with one that is due soon', () => {
  const items = [buildItem({ dueDate: '2026-09-01' }), buildItem({ dueKm: 84_500 })];

  expect(proposeWorkshopVisit(items, CURRENT).items).toEqual(items);
});

it('proposes nothing without open items', () => {
  expect(proposeWorkshopVisit([], CURRENT)).toEqual({ items: [], laterItems: [] });
});
