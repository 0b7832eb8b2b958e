import type { Page } from '@playwright/test';

import type { Translate } from '@/lib/i18n/locale';

import { startPaidAnalysis } from './analyses';
import { createAccount } from './dev-api';
import { fillField, openApp, selectOption } from './playwright';

export async function openPriceCheck(page: Page, t: Translate) {
  await openApp(page, '/research', await createAccount());
  await page.getByText(t('price.card.title')).click();
}

export async function submitPriceCheck(page: Page, t: Translate) {
  await startPaidAnalysis(page, t('price.input.submit'), t);
}

export async function checkLink(page: Page, t: Translate, link: string) {
  await openPriceCheck(page, t);
  await fillField(page, t('price.input.link'), link);
  await submitPriceCheck(page, t);
}

export async function checkAdvertText(page: Page, t: Translate, text: string) {
  await openPriceCheck(page, t);
  await selectOption(page, t('price.input.sources.text'));
  await fillField(page, t('price.input.text'), text);
  await submitPriceCheck(page, t);
}
