import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ToolId } from '@/lib/tools/catalog';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';

it.each([
  [
    'cost',
    {
      'vehicle-tax': 'Tax per year: €103',
      'fuel-costs': 'Cost of the trip: €36.70',
      commuting: 'Allowance per year: €2,090.00',
      'company-car': 'Benefit per month: €720.00',
      consumption: 'Per 100 km: 6.8 l',
      'ownership-costs': 'Cost per month: €517',
      financing: 'Monthly instalment: €468.16',
      'electric-comparison': 'Electric saves: €4,520',
    },
  ],
  [
    'fine and travel',
    {
      speeding: 'Fine with fees: €143.50',
      offences: 'Fine with fees: €118.50',
      'austria-tolls': 'Tolls for the trip: €13.20',
      'swiss-tolls': 'Tolls for the trip: CHF 40',
      'italy-tolls': 'Estimated toll: €21.60',
      'travel-check': '130 km/h',
    },
  ],
  [
    'checklist and technical',
    {
      'test-drive': 'Note on: All keys',
      'inspection-preparation': 'Note on: The horn works',
      'tyre-size': 'Change in size: +4.40 %',
      'tyre-codes': 'DOT code',
      'trailer-licence': 'Licence you need: B96',
      'stopping-distance': 'Stopping distance: 40.0 m',
    },
  ],
])('opens the %s tools with their starting values', async (_group, expectedLabelByToolId) => {
  await renderApp('/tools', await createAccount());
  await screen.findByText('Costs');

  for (const [toolId, expectedLabel] of Object.entries(expectedLabelByToolId)) {
    act(() => router.replace(`/tools/${toolId as ToolId}`));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  }
});

it('shows only the tools that match the search', async () => {
  await renderApp('/tools', await createAccount());
  await userEvent.press(await screen.findByRole('button', { name: 'Search tools' }));

  fireEvent.changeText(screen.getByLabelText('Search tools'), 'caravan');

  expect(screen.getByText('Trailer licence')).toBeOnTheScreen();
  expect(screen.queryByText('Fuel costs')).toBeNull();
});

it('marks the down payment when the price falls below it', async () => {
  await renderApp('/tools/financing', await createAccount());
  const priceInput = await screen.findByLabelText('Purchase price');

  fireEvent.changeText(priceInput, '4000');

  expect(
    await screen.findByText('The down payment must be lower than the price.'),
  ).toBeOnTheScreen();
});
