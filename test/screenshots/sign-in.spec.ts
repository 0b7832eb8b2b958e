import { createAccount, generateEmail } from '../support/dev-api';
import {
  expect,
  fillField,
  openApp,
  presetStorageItem,
  pressButton,
  test,
} from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

test('sign-in screens', async ({ page, context, t }) => {
  await openApp(page, '/', null);
  await expect(page.getByText(t('auth.title'))).toBeVisible();
  await saveScreenshot(page, 'sign-in');

  await fillField(page, t('auth.email'), generateEmail());
  await context.setOffline(true);
  await pressButton(page, t('auth.sendCode'));
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'sign-in-offline');

  await context.setOffline(false);
  await pressButton(page, t('common.retry'));
  await fillField(page, t('auth.code.label'), '417');
  await saveScreenshot(page, 'sign-in-code');

  await fillField(page, t('auth.code.label'), '417000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await saveScreenshot(page, 'sign-in-code-wrong');
});

test('ended session', async ({ page, t }) => {
  await openApp(page, '/', { ...(await createAccount()), token: 'expired' });
  await expect(page.getByText(t('errors.invalid_token'))).toBeVisible();
  await saveScreenshot(page, 'sign-in-session-ended');
});

test('sign-out dialog', async ({ page, t }) => {
  await openApp(page, '/account', await createAccount());
  await pressButton(page, t('account.signOut'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'sign-out');
});

test('not-found screen', async ({ page, t }) => {
  await openApp(page, '/unknown/link', await createAccount());
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await saveScreenshot(page, 'not-found');
});

// The page fixture would fail the test for the error that the boundary catches.
test('crash screen', async ({ context, t }) => {
  const page = await context.newPage();
  const credentials = await createAccount();
  await presetStorageItem(page, `account-${credentials.account.id}.db`, btoa('corrupt database'));
  await openApp(page, '/', credentials);
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await saveScreenshot(page, 'crash');
});
