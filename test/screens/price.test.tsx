import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { MOBILE_DE_LINK, SAMPLE_LINKS } from '../support/sample-links';
import { pressButton } from '../support/screen-actions';

async function enterLink(link: string) {
  await renderApp('/price', await createAccount());
  fireEvent.changeText(await screen.findByLabelText('Listing link'), link);
}

async function checkLink(link: string) {
  await enterLink(link);
  await pressButton('Check price · 1 credit');
  await pressButton('Use 1 credit');
}

it('offers screenshots for a mobile.de link', async () => {
  await enterLink(MOBILE_DE_LINK);

  expect(await screen.findByText('Use screenshots for mobile.de')).toBeOnTheScreen();
});

it('shows the verdict for a link', async () => {
  await checkLink(SAMPLE_LINKS.expensive);

  expect(await screen.findByLabelText('€12,000, Too expensive')).toBeOnTheScreen();
});

it('shows a field error for a corrected price below the minimum', async () => {
  await checkLink(SAMPLE_LINKS.expensive);
  await pressButton('Correct');

  fireEvent.changeText(await screen.findByLabelText('Asking price'), '12');
  await pressButton('Recompute');

  expect(await screen.findByText('Enter a value from 100 to 10,000,000.')).toBeOnTheScreen();
});

it('warns of fraud for a price far below the market', async () => {
  await checkLink(SAMPLE_LINKS.suspicious);

  expect(await screen.findByText(/fraud or hidden damage/)).toBeOnTheScreen();
});

it('counts the offers that are cheaper than the checked car', async () => {
  await checkLink(SAMPLE_LINKS.fair);

  await pressButton('11 offers');

  expect(await screen.findByText('8 are cheaper')).toBeOnTheScreen();
});

it('opens the recall check for the checked car', async () => {
  await checkLink(SAMPLE_LINKS.fair);

  await userEvent.press(await screen.findByText('Recall check'));

  expect(await screen.findByText('2 recalls found')).toBeOnTheScreen();
});

it('prefills the vehicle form with the checked car', async () => {
  await checkLink(SAMPLE_LINKS.fair);

  await pressButton('Add to garage');

  expect(await screen.findByLabelText('Model')).toHaveDisplayValue('Golf');
});
