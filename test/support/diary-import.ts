import type { Page } from '@playwright/test';

import { pressButton } from './playwright';

/** Presses a button that opens the document picker, and selects a file with these lines. */
export async function pickCsvFile(page: Page, buttonName: string, lines: string[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'Autokosten.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

export async function selectCsvMenuItem(page: Page, title: string) {
  await pressButton(page, 'CSV');
  await page.getByRole('button', { name: title }).click();
}

/** Confirms an import, and pauses it after a few batches. Each batch waits for a timer. */
export async function startPausedImport(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await pressButton(page, buttonName);
  await page.clock.runFor(3);
}
