import { countDueAudits } from './audit-status';

it.each([
  ['2026-02-28', { overdueCount: 1, soonCount: 0 }],
  ['2026-03-01', { overdueCount: 0, soonCount: 1 }],
  ['2026-03-31', { overdueCount: 0, soonCount: 1 }],
  ['2026-04-01', { overdueCount: 0, soonCount: 0 }],
])('counts a plan due on %s as %j on 1 March', (nextDue, expectedCounts) => {
  expect(countDueAudits([{ nextDue }], '2026-03-01')).toEqual(expectedCounts);
});
