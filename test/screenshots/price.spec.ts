import { configureStandIn, createAccount } from '../support/dev-api';
import { choosePhotos, denyCamera } from '../support/photos';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';
import { checkAdvertText, checkLink, openPriceCheck } from '../support/price-check';
import { MOBILE_DE_LINK, SAMPLE_LINKS } from '../support/sample-links';
import { savePdf, saveScreenshot } from '../support/screenshots';

test('price check inputs', async ({ page, context, t }) => {
  await openApp(page, '/research', await createAccount());
  await expect(page.getByText(t('price.card.title'))).toBeVisible();
  await saveScreenshot(page, 'price-card');

  await page.getByText(t('price.card.title')).click();
  await saveScreenshot(page, 'price-link');

  await fillField(page, t('price.input.link'), 'https://example.com/golf');
  await expect(page.getByText(t('price.input.linkStatus.unknown_portal'))).toBeVisible();
  await saveScreenshot(page, 'price-unknown-portal');

  await selectOption(page, t('price.input.sources.photo'));
  await saveScreenshot(page, 'price-photo');

  await denyCamera(page);
  await pressButton(page, t('photoInput.sources.camera'));
  await saveScreenshot(page, 'price-camera-denied');

  await selectOption(page, t('price.input.sources.text'));
  await context.setOffline(true);
  await saveScreenshot(page, 'price-text-offline');
});

test('portal that refuses servers', async ({ page, t }) => {
  await openPriceCheck(page, t);
  await fillField(page, t('price.input.link'), MOBILE_DE_LINK);
  await expect(page.getByText(t('price.input.refused.message'))).toBeVisible();
  await saveScreenshot(page, 'price-refused');

  await choosePhotos(page, t('photoInput.sources.gallery'));
  await saveScreenshot(page, 'price-refused-photos');
});

test('progress and unreadable listing', async ({ page, t }) => {
  await configureStandIn('portals', { delaySeconds: 1 });
  await checkLink(page, t, SAMPLE_LINKS.ended);
  await saveScreenshot(page, 'price-progress');

  await expect(page.getByText(t('errors.listing_unreadable'))).toBeVisible();
  await saveScreenshot(page, 'price-unreadable');
});

test('price result and its dialogs', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.expensive);
  await expect(page.getByText(t('price.reasoning'))).toBeVisible();
  await saveScreenshot(page, 'price-result');

  const dialogButtons = {
    offers: t('price.comparison.offerCount', { offerCount: 11 }),
    message: t('price.negotiation.message'),
    correction: t('price.correction.open'),
  };
  for (const [name, buttonName] of Object.entries(dialogButtons)) {
    await pressButton(page, buttonName);
    await saveScreenshot(page, `price-${name}`);
    await pressButton(page, t('common.close'));
  }

  const file = await captureSharedFile(page, () => pressButton(page, t('research.pdf')));
  await savePdf(page, 'price-result', file.content.toString());
});

test('fair price with a selected offer', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.fair);
  const offerChart = page.getByRole('img').filter({ hasText: 'km' });
  await offerChart.tap();
  await expect(page.getByRole('link', { name: 'Golf' })).toBeVisible();
  await saveScreenshot(page, 'price-fair');

  await pressButton(page, t('price.comparison.offerCount', { offerCount: 11 }));
  await saveScreenshot(page, 'price-offers-fair');
});

test('suspiciously low price', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.suspicious);
  await expect(page.getByText(t('price.reasoning'))).toBeVisible();
  await saveScreenshot(page, 'price-suspicious');
});

test('low confidence', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.expensive);
  await pressButton(page, t('price.correction.open'));
  // The stored offers are then four years older than the car.
  await configureStandIn('portals', { failureStatusCode: 503 });
  await fillField(page, t('price.correction.year'), '2021');
  await pressButton(page, t('price.correction.submit'));
  await expect(page.getByText(t('price.warnings.lowConfidence.message'))).toBeVisible();
  await saveScreenshot(page, 'price-low-confidence');
});

test('AI estimate', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.swiss);
  await expect(page.getByText(t('price.reasoning'))).toBeVisible();
  await saveScreenshot(page, 'price-estimate');
});

test('missing mileage', async ({ page, context, t }) => {
  await checkAdvertText(page, t, 'Škoda Octavia Combi, EZ 03/2019, Diesel, 9.990 € VB');
  await expect(page.getByText(t('price.reasoning'))).toBeVisible();
  await saveScreenshot(page, 'price-missing-mileage');

  await pressButton(page, t('price.correction.add'));
  await context.setOffline(true);
  await pressButton(page, t('price.correction.submit'));
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'price-correction-offline');
});
