import { locales } from '@/lib/i18n/locale';

import { buildItemInput, buildTemplateInput, createItemSchema, type ItemInput } from './item-form';

const schema = createItemSchema(locales.en);

function parseInput(overrides: Partial<ItemInput>) {
  const input = buildItemInput({ title: 'Insurance', dueDate: '2027-02-01' }, locales.en);
  return schema.safeParse({ ...input, ...overrides });
}

it('requires a due date or a due mileage', () => {
  expect(parseInput({ dueDate: null }).error?.issues).toMatchObject([
    { path: ['dueKm'], message: 'Set a due date or a due mileage.' },
  ]);
});

it('requires an interval for a recurring item', () => {
  expect(parseInput({ isRecurring: true }).error?.issues).toMatchObject([
    { path: ['intervalMonths'] },
  ]);
});

it('ignores the hidden intervals of an item that does not recur', () => {
  expect(parseInput({ intervalMonths: 'abc' }).data?.intervalMonths).toBeNull();
});

it.each([
  ['', true],
  ['15000', false],
])('with the distance interval "%s", sets hasFixedSchedule to %s', (intervalKm, expectedValue) => {
  const { data } = parseInput({ isRecurring: true, intervalMonths: '12', intervalKm });

  expect(data?.hasFixedSchedule).toBe(expectedValue);
});

it.each([
  [84_000, 99_000],
  [null, null],
])('makes the oil template due in a year, and from %s km at %s km', (mileageKm, expectedDueKm) => {
  const input = buildTemplateInput('oil', { date: '2027-01-09', mileageKm }, locales.en);

  expect(schema.parse(input)).toMatchObject({
    title: 'Oil change',
    dueDate: '2028-01-09',
    dueKm: expectedDueKm,
  });
});
