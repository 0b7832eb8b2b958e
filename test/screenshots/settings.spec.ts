import { createAccount, generateEmail } from '../support/dev-api';
import { expect, fillField, openApp, pressButton, test } from '../support/playwright';
import { saveScreenshot } from '../support/screenshots';

test('settings and e-mail change', async ({ page, t }) => {
  const credentials = await createAccount();
  await openApp(page, '/settings', credentials);
  await expect(page.getByText(t('settings.sections.general'))).toBeVisible();
  await saveScreenshot(page, 'settings');

  await page.getByRole('button', { name: t('settings.language.system') }).click();
  await saveScreenshot(page, 'settings-language');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('legal.sourcesTitle'));
  await expect(page.getByText(t('legal.sources.map.title'))).toBeVisible();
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

test('data export', async ({ page, context, t }) => {
  await openApp(page, '/settings', await createAccount({ email: 'owner@example.com' }));
  await expect(page.getByText(t('settings.sections.general'))).toBeVisible();
  await page.route('**/account/export/summary', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('settings.export.title'));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'settings-export-offline');

  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('settings.export.headline'))).toBeVisible();
  await saveScreenshot(page, 'settings-export');

  await context.setOffline(true);
  await pressButton(page, t('settings.export.action'));
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'settings-export-failed');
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
  await expect(page.getByText(t('auth.title'))).toBeVisible();
  await saveScreenshot(page, 'privacy-link');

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
});
