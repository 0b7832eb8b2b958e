import type { Page } from '@playwright/test';

import { createAccount, getStandInRequestUrls } from '../support/dev-api';
import { choosePhotos } from '../support/photos';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pressButton,
  test,
} from '../support/playwright';
import {
  checkAdvertText,
  checkLink,
  openPriceCheck,
  submitPriceCheck,
} from '../support/price-check';
import { MOBILE_DE_LINK, SAMPLE_LINKS } from '../support/sample-links';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function getVerdict(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('acceptance check 5: €12,000 against a median of €10,000 is too expensive', async ({
  page,
  t,
}) => {
  await checkLink(page, t, SAMPLE_LINKS.expensive);

  await expect(getVerdict(page, '€12,000, Too expensive')).toBeVisible();
  await expect(page.getByText('€2,000 above the median of 11 similar offers')).toBeVisible();
  await expect(page.getByLabel('Aim for: €10,000')).toBeVisible();
  await expect(page.getByText('When was the timing belt last changed?')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: '9 credits' })).toBeVisible();
});

test('Paste recognises the link inside share text', async ({ page, t }) => {
  await openPriceCheck(page, t);
  const shareText = `Schau mal:\n${SAMPLE_LINKS.fair}?utm_source=share.`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), shareText);

  await pressButton(page, 'Paste');

  await expect(page.getByText('Listing on AutoScout24')).toBeVisible();
});

test('an unreadable link is refunded', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.ended);

  await expect(page.getByText('Listing could not be read — try a photo')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, '10 credits');
  await expect(page.getByText('Refund: Price check')).toBeVisible();
});

test('a photo gives the verdict after an unreadable link', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.ended);

  await pressButton(page, 'Use a photo');
  await choosePhotos(page, 'Gallery');
  await submitPriceCheck(page, t);

  await expect(getVerdict(page, '€12,000, Too expensive')).toBeVisible();
});

test('a mobile.de link asks for screenshots before a credit can be confirmed', async ({
  page,
  t,
}) => {
  await openPriceCheck(page, t);

  await fillField(page, 'Listing link', MOBILE_DE_LINK);

  await expect(page.getByText('Use screenshots for mobile.de')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gallery' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check price · 1 credit' })).toBeDisabled();
});

test('adding the missing mileage recomputes the verdict of a pasted advert', async ({
  page,
  t,
}) => {
  await checkAdvertText(page, t, 'VW Golf, EZ 05/2017, 12.000 € VB');

  await pressButton(page, 'Add details');
  await fillField(page, 'Mileage', '25,000');
  await pressButton(page, 'Recompute');

  await expect(getVerdict(page, '€12,000, Fair price')).toBeVisible();
});

test('an AI estimate names no median and no offers', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.swiss);

  await expect(getVerdict(page, 'CHF 12,000, Probably too expensive')).toBeVisible();
  await expect(page.getByText('AI estimate, no comparable offers found')).toBeVisible();
  await expect(page.getByText(/median|Market comparison/i)).toHaveCount(0);
});

test('the offers of the median are listed with their links', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.fair);

  await pressButton(page, '11 offers');

  await expect(page.getByRole('dialog').getByRole('link')).toHaveCount(11);
});

test('the copied message contains the opening offer', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.expensive);

  await pressButton(page, 'Copy message to seller');

  await expect(page.getByText('Message copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('offer you €9,500');
});

test('the PDF contains the comparison with the median', async ({ page, t }) => {
  await checkLink(page, t, SAMPLE_LINKS.expensive);

  const file = await captureSharedFile(page, () => pressButton(page, 'PDF'));

  expect(file.content.toString()).toContain('€2,000 above the median of 11 similar offers');
});

test('at a balance of 0 the price check opens Credits and makes no call', async ({ page }) => {
  await openApp(page, '/research', await createAccount({ balance: 0 }));
  await expect(page.getByRole('button', { name: '0 credits' })).toBeVisible();

  await page.getByText('Is the price fair?').click();

  await expect(page).toHaveURL(/\/credits$/);
  expect(await getStandInRequestUrls('portals')).toEqual([]);
});
