import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAuditPlans, type Credentials } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/calendar-date';
import { requestSync } from '@/lib/sync/sync-store';

import { buildRequestOptions, createAccount } from '../support/dev-api';
import { buildDamage, buildTrip, seedFleet } from '../support/fleet';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { pullRecords, seedRecords } from '../support/seed-records';

let accounts: Record<'admin' | 'driver' | 'outsider' | 'subscriber', Credentials>;
let ids: Record<string, string | undefined>;

beforeAll(async () => {
  const { admin, driver, vehicleId, memberId } = await seedFleet();
  const [tripId] = await seedRecords(driver, 'trip', [buildTrip(vehicleId)]);
  const [damageId] = await seedRecords(driver, 'damage', [buildDamage(vehicleId)]);
  const { data: plans } = await createAuditPlans({
    ...buildRequestOptions(admin),
    body: {
      vehicleIds: [vehicleId],
      title: 'UVV',
      checklist: ['Brakes'],
      intervalDays: 365,
      nextDue: '2026-03-02',
    },
  });
  accounts = {
    admin,
    driver,
    outsider: await createAccount(),
    subscriber: await createAccount({ plan: 'business' }),
  };
  ids = { vehicleId, memberId, tripId, damageId, planId: plans[0]?.id };
});

it.each([
  ['outsider', '/fleet', 'All company cars in one place'],
  ['subscriber', '/fleet', 'Set up your fleet'],
  ['driver', '/', 'Service 1'],
  ['driver', '/fleet', 'Your fleet admins'],
  ['admin', '/fleet', '1 due'],
  ['admin', '/vehicles/:vehicleId', 'Jonas Weber'],
  ['admin', '/fleet/members', 'Jonas Weber'],
  ['admin', '/fleet/members/invite', 'Send invitation'],
  ['admin', '/fleet/members/:memberId', 'Service 1'],
  ['admin', '/fleet/trips', 'March 2026'],
  ['admin', '/fleet/trips/new?vehicleId=:vehicleId', 'Destination'],
  ['admin', '/fleet/trips/:tripId?vehicleId=:vehicleId', 'History'],
  ['admin', '/fleet/damages', 'Rear'],
  ['admin', '/fleet/damages/:damageId', 'Dent'],
  ['admin', '/fleet/damages/:damageId/edit', 'What happened?'],
  ['admin', '/fleet/audits', 'Service 1'],
  ['admin', '/fleet/audits/new', 'Licence check'],
  ['admin', '/fleet/audits/:planId', 'Every year'],
  ['admin', '/fleet/audits/:planId/edit', 'One item per line.'],
  ['admin', '/fleet/audits/:planId/complete', 'Mark the rest as OK'],
] as const)('renders for %s the route %s', async (accountName, route, expectedText) => {
  const path = route.replace(/:(\w+)/g, (_match, name: string) => ids[name]!);

  await renderApp(path, accounts[accountName]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('saves a correction as a revision if the vehicle is unassigned while the form is open', async () => {
  const { admin, driver, vehicleId, unassignVehicle } = await seedFleet();
  const [originalId] = await seedRecords(driver, 'trip', [buildTrip(vehicleId)]);
  await renderApp(`/fleet/trips/${originalId}?vehicleId=${vehicleId}`, driver);
  await pressButton('Correct trip');
  fireEvent.changeText(await screen.findByDisplayValue('1,040'), '1045');
  await unassignVehicle();
  act(requestSync);
  await waitFor(() =>
    expect(screen.queryAllByText('History', { includeHiddenElements: true }).length).toBe(0),
  );

  await pressButton('Save');

  await waitFor(async () =>
    expect(await pullRecords(admin, 'trip')).toContainEqual(
      expect.objectContaining({ originalId, endKm: 1045 }),
    ),
  );
});

it('shows an admin the distance that a member has driven', async () => {
  const { admin, driver, vehicleId, memberId } = await seedFleet();
  await seedRecords(driver, 'trip', [
    buildTrip(vehicleId, { date: getToday() }),
    buildTrip(vehicleId, { date: getToday(), purpose: 'commute' }),
  ]);
  await seedRecords(admin, 'trip', [buildTrip(vehicleId, { date: getToday() })]);

  await renderApp(`/fleet/members/${memberId}`, admin);

  expect(await screen.findByText('80 km')).toBeOnTheScreen();
});

it('offers the export before the fleet is deleted', async () => {
  await renderApp('/fleet', accounts.admin);
  await pressButton('More actions');
  await pressButton('Delete fleet');

  await pressButton('Export fleet data');

  expect(await screen.findByText('Damage photos')).toBeOnTheScreen();
});
