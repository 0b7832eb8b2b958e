import { createAccount, generateEmail } from '../support/dev-api';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

const EXPORT_URL = '**/account/export';
const SUMMARY_URL = `${EXPORT_URL}/summary`;

test('settings and e-mail change', async ({ page, t }) => {
  const credentials = await createAccount();
  await openApp(page, '/settings', credentials);
  await expect(page.getByText(t('settings.sections.general'))).toBeVisible();
  await saveScreenshot(page, 'settings');

  await page.getByRole('button', { name: t('settings.language.system') }).click();
  await saveScreenshot(page, 'settings-language');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('legal.sourcesTitle'));
  await page.getByText(t('legal.sources.typeCodes.title')).click();
  await saveScreenshot(page, 'settings-sources');
  await page.goBack();

  await page.getByRole('button', { name: t('settings.email.title') }).click();
  await fillField(page, t('settings.email.newAddress'), credentials.account.email);
  await pressButton(page, t('auth.sendCode'));
  await saveScreenshot(page, 'settings-email');

  await fillField(page, t('settings.email.newAddress'), generateEmail());
  await pressButton(page, t('auth.sendCode'));
  await fillField(page, t('auth.code.label'), '417');
  await saveScreenshot(page, 'settings-email-code');
});

test('data export', async ({ page, t }) => {
  await page.route(SUMMARY_URL, () => {});
  await openApp(page, '/settings/export', await createAccount({ email: 'owner@example.com' }));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'settings-export-loading');

  await page.route(SUMMARY_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'settings-export-offline');

  await page.unroute(SUMMARY_URL);
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('settings.export.headline'))).toBeVisible();
  await saveScreenshot(page, 'settings-export');

  await page.route(EXPORT_URL, (route) => route.fulfill({ status: 429 }));
  await pressButton(page, t('settings.export.action'));
  await expect(page.getByText(t('errors.download_limit_reached'))).toBeVisible();
  await saveScreenshot(page, 'settings-export-failed');
});

test('running data export of a fleet member', async ({ page, t }) => {
  await page.route(EXPORT_URL, () => {});
  await openApp(page, '/settings/export', await createAccount({ email: 'driver@example.com' }));
  await pressButton(page, t('settings.export.action'));
  await expect(page.getByText(t('settings.export.pending'))).toBeVisible();
  await saveScreenshot(page, 'settings-export-pending');
});

for (const role of ['owner', 'driver', 'fleet']) {
  test(`account deletion of ${role}`, async ({ page, t }) => {
    await openApp(
      page,
      '/settings/delete-account',
      await createAccount({ email: `${role}@example.com` }),
    );
    await expect(page.getByText(t('settings.deletion.creditsDetail'))).toBeVisible();
    await page.waitForLoadState('networkidle');
    await saveScreenshot(page, `settings-delete-${role}`);

    await pressButton(page, t('settings.deletion.title'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await saveScreenshot(page, `settings-delete-${role}-dialog`);
  });
}

test('privacy notice and imprint', async ({ page, t }) => {
  await openApp(page, '/', null);
  await page.route('**/legal', (route) => route.abort(), { times: 1 });
  await page.getByRole('link', { name: t('privacy.link') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'privacy-offline');

  await pressButton(page, t('common.retry'));
  await page.getByText(t('privacy.categories.analyses.summary')).click();
  await expect(page.getByText(t('legal.writeEmail'), { exact: true })).toBeVisible();
  await page.getByText(t('privacy.headline')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'privacy');

  await page.getByRole('link', { name: t('legal.imprint') }).click();
  await expect(page.getByText(t('legal.fields.vatId'))).toBeVisible();
  await saveScreenshot(page, 'imprint');

  await page.route('**/legal', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'imprint-loading');
});
