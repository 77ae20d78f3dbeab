import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const MAX_CAPTURE_COUNT = 6;

/** Writes e2e/screenshots/<relativePath>. */
export async function saveScreenshot(page, relativePath) {
  const path = join(__dirname, '../screenshots', relativePath);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await captureStableScreenshot(page));
}

/** Captures until two consecutive images are equal. A spinner never is, hence the limit. */
async function captureStableScreenshot(page) {
  let image = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}
