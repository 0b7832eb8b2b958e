import { expect, type Page } from '@playwright/test';

import { CAMERA_DENIED_STORAGE_KEY } from '../../dev/stand-ins/browser-camera';

const SAMPLE_PHOTO_PATH = 'assets/icon.png';

/** Presses the button that opens the camera or the gallery, and selects image files. */
export async function choosePhotos(page: Page, buttonName: string, paths = [SAMPLE_PHOTO_PATH]) {
  const buttonOptions = { name: buttonName, exact: true };
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', buttonOptions).click();
  await (await fileChooser).setFiles(paths);
  await expect(page.getByRole('button', { ...buttonOptions, disabled: true })).toBeHidden();
}

export async function denyCamera(page: Page) {
  await page.evaluate((key) => localStorage.setItem(key, 'true'), CAMERA_DENIED_STORAGE_KEY);
}
