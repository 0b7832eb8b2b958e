import { screen } from '@testing-library/react-native';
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
import { seedVehicle } from '../support/seed-records';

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
  ['2 things to sort out', checkHolidayReadiness],
])('renders the result with "%s"', async (expectedText, requestAnalysis) => {
  const credentials = await createAccount();
  const photos = [new File([readFileSync('assets/icon.png')], 'photo.png')];
  const body = { researchId: randomUUID(), vehicleId: await seedVehicle(credentials), photos };
  await requestAnalysis({ body, ...multipartOptions, ...buildRequestOptions(credentials) });

  await renderApp(`/research/${body.researchId}`, credentials);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
