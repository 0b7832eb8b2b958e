import { screen, userEvent } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedVehicle } from '../support/seed-records';

it.each([
  ['/settings', 'Device language'],
  ['/settings/email-code?email=new@example.com', 'Check your inbox'],
  ['/settings/sources', 'Official recall data'],
])('renders %s', async (path, expectedText) => {
  await renderApp(path, await createAccount());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['/privacy', '/imprint'])('names the operator on %s before sign-in', async (path) => {
  await renderApp(path, null);

  expect(await screen.findByText('Muster Mobil GmbH (sample)')).toBeOnTheScreen();
});

it('rejects the current address in another case as the new one', async () => {
  const credentials = await createAccount();
  await renderApp('/settings/email', credentials);

  await userEvent.paste(
    await screen.findByLabelText('New e-mail address'),
    credentials.account.email.toUpperCase(),
  );
  await pressButton('Send code');

  expect(await screen.findByText('This is already your address.')).toBeOnTheScreen();
});

it('counts the vehicles of the export', async () => {
  const credentials = await createAccount();
  await seedVehicle(credentials);

  await renderApp('/settings/export', credentials);

  expect(await screen.findByLabelText('Vehicles: 1')).toBeOnTheScreen();
});

it.each([
  [429, 'That’s too many exports for now. Please try again in an hour.'],
  [401, 'Sign in or sign up'],
])('follows an export with status %s with "%s"', async (status, expectedText) => {
  const { sharing } = await renderApp('/settings/export', await createAccount());
  jest.mocked(sharing.shareDownload).mockRejectedValue(new Error(`response has status ${status}`));

  await pressButton('Export ZIP file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says in the deletion dialog that a subscription must be cancelled in the store', async () => {
  await renderApp('/settings/delete-account', await createAccount());

  await pressButton('Delete account');

  expect(await screen.findByText(/You must cancel it in the App Store/)).toBeOnTheScreen();
});

it('deletes the photo files and caches with the account', async () => {
  const credentials = await createAccount();
  const clearCaches = jest.fn();
  const services = await renderApp('/settings/delete-account', credentials, { clearCaches });
  const photoFiles = services.openPhotoFiles(credentials.account.id);
  await pressButton('Delete account');
  await photoFiles.copyFile('photo-id', 'file:///picked.jpg');
  clearCaches.mockClear();

  await pressButton('Delete for good');
  await screen.findByText('Your account has been deleted.');

  expect(await photoFiles.listPhotoIds()).toEqual([]);
  expect(clearCaches).toHaveBeenCalledTimes(1);
});

it('offers a fleet owner the fleet export before the deletion', async () => {
  await renderApp('/settings/delete-account', await createAccount({ email: 'fleet@example.com' }));

  expect(await screen.findByLabelText(/^Trips: [1-9]/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Export fleet data')).toBeOnTheScreen();
});

it('tells a driver that their records stay with the fleet', async () => {
  await renderApp('/settings/delete-account', await createAccount({ email: 'driver@example.com' }));

  expect(await screen.findByText(/stay with the fleet, without your name/)).toBeOnTheScreen();
});

it('asks for confirmation when signing out from Settings', async () => {
  await renderApp('/settings', await createAccount());

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});
