import { fireEvent, screen } from '@testing-library/react-native';

import { revokeSession } from '@/lib/api/generated';

import {
  buildRequestOptions,
  createAccount,
  generateEmail,
  getLatestCode,
} from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send code');
}

it('shows a field error for an invalid address', async () => {
  await renderApp('/', null);

  await submitEmail('anna@example');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

it('signs in with a pasted code that contains spaces', async () => {
  const email = generateEmail();
  await renderApp('/', null);
  await submitEmail(email);
  const codeInput = await screen.findByLabelText('6-digit code');
  const code = await getLatestCode(email);

  fireEvent.changeText(codeInput, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByRole('button', { name: '10 credits' })).toBeOnTheScreen();
});

it('explains the return to sign-in after the stored token has been revoked', async () => {
  const credentials = await createAccount();
  await revokeSession(buildRequestOptions(credentials));

  await renderApp('/', credentials);

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  expect(screen.getByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/unknown/link', await createAccount());

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
