import { locales } from '@/lib/i18n/locale';

import { buildProfileDueItems, getInspectionUrgency, sortDueItems } from './due-dates';

it.each([
  ['2027-02-28', 'later'],
  ['2027-03-01', 'soon'],
  ['2027-03-31', 'soon'],
  ['2027-04-01', 'overdue'],
])('on %s, rates an inspection in March 2027 as %s', (today, expectedUrgency) => {
  expect(getInspectionUrgency('2027-03-31', today)).toBe(expectedUrgency);
});

it.each([
  ['2028-05-31', '2027-04-01', 'Insurance 1 Apr'],
  ['2027-01-31', '2027-04-01', 'Inspection this month'],
  ['2027-01-31', '2027-01-08', 'Insurance overdue'],
  ['2028-05-31', null, 'Inspection May 2028'],
  [null, '2028-04-01', 'Insurance Apr 2028'],
  [null, null, undefined],
])(
  'with inspection %s and insurance %s, shows %p',
  (inspectionDue, insuranceDue, expectedLabel) => {
    const items = buildProfileDueItems({ inspectionDue, insuranceDue }, '2027-01-09', locales.en);

    expect(sortDueItems(items)[0]?.label).toBe(expectedLabel);
  },
);
