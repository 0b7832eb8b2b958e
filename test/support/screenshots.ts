import { type Page, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 300;
const MAX_HEIGHT = 3000;

function buildOutputPath(fileName: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  return `screenshots/${variant}/${fileName}`;
}

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div, main')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves the current screen, with the viewport extended to show all scrolling content. */
export async function saveScreenshot(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const height = Math.min(
    viewport.height + (await page.evaluate(measureScrollOverflow)),
    MAX_HEIGHT,
  );
  await page.setViewportSize({ width: viewport.width, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: buildOutputPath(`${name}.png`) });
  await page.setViewportSize(viewport);
}

/** Prints the HTML of a shared document, as the phone does. */
export async function savePdf(page: Page, name: string, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: buildOutputPath(`${name}.pdf`), preferCSSPageSize: true });
  await printPage.close();
}
