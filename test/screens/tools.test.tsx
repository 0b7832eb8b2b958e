import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Credentials } from '@/lib/api/generated';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedVehicle } from '../support/seed-records';

// A calculator writes nothing, so the tests share one account.
let credentials: Credentials;

beforeAll(async () => {
  credentials = await createAccount();
});

it.each([
  ['vehicle-tax', 'Tax per year: €103'],
  ['fuel-costs', 'Cost of the trip: €36.70'],
  ['commuting', 'Allowance per year: €2,090.00'],
  ['company-car', 'Benefit per month: €720.00'],
  ['consumption', 'Per 100 km: 6.8 l'],
  ['ownership-costs', 'Cost per month: €517'],
  ['financing', 'Monthly instalment: €468.16'],
  ['electric-comparison', 'Electric saves: €4,520'],
  ['speeding', 'Fine with fees: €143.50'],
  ['offences', 'Fine with fees: €118.50'],
  ['austria-tolls', 'Tolls for the trip: €13.20'],
  ['swiss-tolls', 'Tolls for the trip: CHF 40'],
  ['italy-tolls', 'Estimated toll: €21.60'],
  ['travel-check', '130 km/h'],
  ['tyre-size', 'Change in size: +4.40 %'],
  ['tyre-codes', /^Age of the tyre: \d+ years$/],
  ['trailer-licence', 'Licence you need: B96'],
  ['stopping-distance', 'Stopping distance: 40.0 m'],
])('opens %s with the result %s', async (toolId, expectedLabel) => {
  await renderApp(`/tools/${toolId}`, credentials);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows only the tools that match the search', async () => {
  await renderApp('/tools', credentials);
  await pressButton('Search tools');

  fireEvent.changeText(screen.getByLabelText('Search tools'), 'caravan');

  expect(screen.getByText('Trailer licence')).toBeOnTheScreen();
  expect(screen.queryByText('Fuel costs')).toBeNull();
});

it('labels an expired rate with its year', async () => {
  await renderApp('/tools/italy-tolls', credentials);

  expect(await screen.findByText('2026 rates')).toBeOnTheScreen();
});

it('replaces the result with a field error for a negative value', async () => {
  await renderApp('/tools/fuel-costs', credentials);

  fireEvent.changeText(await screen.findByLabelText('People sharing'), '-1');

  expect(await screen.findByText('Enter a value from 1 to 9.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check the marked field: –')).toBeOnTheScreen();
});

it('marks the down payment when the price falls below it', async () => {
  await renderApp('/tools/financing', credentials);

  fireEvent.changeText(await screen.findByLabelText('Purchase price'), '4000');

  expect(
    await screen.findByText('The down payment must be lower than the price.'),
  ).toBeOnTheScreen();
});

it('prefills the vehicle tax from a garage vehicle', async () => {
  const owner = await createAccount();
  await seedVehicle(owner, {
    nickname: 'Family',
    year: 2015,
    fuelType: 'diesel',
    engine: '2.0 TDI',
  });
  await renderApp('/tools/vehicle-tax', owner);

  await userEvent.press(await screen.findByRole('radio', { name: 'Family' }));
  fireEvent.changeText(screen.getByLabelText('CO₂ emissions (V.7)'), '170');

  expect(await screen.findByLabelText('Tax per year: €340')).toBeOnTheScreen();
});
