import type { Page } from '@playwright/test';

import { locales, type Translate } from '@/lib/i18n/locale';

import { devApi } from './dev-api';
import { choosePhotos } from './photos';
import { pressButton } from './playwright';

/** Replaces top-level fields of the AI stand-in's sample reply to one prompt. */
export async function overrideAiReply(promptName: string, fields: object) {
  await devApi.put('/stand-ins/ai/reply', { overrides: { [promptName]: fields } });
}

export async function startPaidAnalysis(page: Page, action: string, t: Translate = locales.en.t) {
  await pressButton(page, t('research.paidAction', { action }));
  await pressButton(page, t('research.confirmation.confirm'));
}

export async function analyzePhoto(page: Page, action: string, t: Translate = locales.en.t) {
  await choosePhotos(page, t('photoInput.sources.gallery'));
  await startPaidAnalysis(page, action, t);
}
