import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  checkCommonIssues,
  checkHolidayReadiness,
  checkInvoice,
  checkWarningLight,
  scanVehicle,
} from '@/lib/api/generated';
import { multipartOptions } from '@/lib/api/multipart';

import { buildRequestOptions, createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { GOLF_VALUES, seedRecords, seedVehicle } from '../support/seed-records';

function buildPhoto() {
  return new File([readFileSync('assets/icon.png')], 'photo.png');
}

/** Opens Credits above a running analysis, as a link would, and waits until it is charged. */
async function finishAnalysisBelowCredits() {
  await renderApp('/common-issues?make=VW&model=Golf&year=2017', await createAccount());
  await pressButton('Find issues · 1 credit');
  fireEvent.press(await screen.findByRole('button', { name: 'Use 1 credit' }));
  act(() => router.push('/credits'));
  await screen.findByText('−1');
}

it.each([
  ['/research', 'Recent'],
  ['/vehicle-scan', 'Car or registration document'],
  ['/invoice-check', 'Photograph the invoice'],
  ['/warning-light', 'Photograph the light'],
  ['/common-issues', 'Find issues · 1 credit'],
  ['/holiday-check', 'Ready for the trip?'],
])('renders %s', async (path, expectedText) => {
  const credentials = await createAccount();

  await renderApp(`${path}?vehicleId=${await seedVehicle(credentials)}`, credentials);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Read from the registration document', scanVehicle],
  ['Worth asking', checkInvoice],
  ['Possible causes', checkWarningLight],
  ['3 known issues', checkCommonIssues],
  ['2 things to do', checkHolidayReadiness],
])('renders the result with "%s"', async (expectedText, requestAnalysis) => {
  const credentials = await createAccount();
  const photos = [buildPhoto()];
  const body = { researchId: randomUUID(), vehicleId: await seedVehicle(credentials), photos };
  await requestAnalysis({ body, ...multipartOptions, ...buildRequestOptions(credentials) });

  await renderApp(`/research/${body.researchId}`, credentials);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not replace a screen that was opened during the analysis', async () => {
  await finishAnalysisBelowCredits();

  await pressButton('Back');

  expect(await screen.findByText('3 known issues')).toBeOnTheScreen();
});

it('asks for a vehicle if the analysis had none', async () => {
  const credentials = await createAccount();
  await seedVehicle(credentials);
  const body = { researchId: randomUUID(), photos: [buildPhoto()] };
  await checkInvoice({ body, ...multipartOptions, ...buildRequestOptions(credentials) });
  await renderApp(`/research/${body.researchId}`, credentials);

  await pressButton('Add to diary');
  fireEvent.press(await screen.findByRole('radio', { name: 'Volkswagen Golf' }));

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('603.33');
});

it('searches the vehicles of a large garage', async () => {
  const credentials = await createAccount({ plan: 'personal_pro' });
  await seedRecords(credentials, 'vehicle', Array(30).fill(GOLF_VALUES));
  await seedVehicle(credentials, { nickname: 'Camper' });
  await renderApp('/invoice-check', credentials);
  await pressButton(/^Vehicle:/);

  fireEvent.changeText(await screen.findByLabelText('Search'), 'camp');

  expect(await screen.findByRole('radio')).toHaveTextContent('Camper');
});
