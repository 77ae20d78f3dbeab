import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const MAX_CAPTURE_COUNT = 6;

/** Writes e2e/screenshots/<language>/<screenName>-<width>.png for each viewport. */
export async function saveScreenshots(page, language, screenName) {
  const outputDirectory = join(__dirname, '../screenshots', language);
  await mkdir(outputDirectory, { recursive: true });
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport);
    const fileName = `${screenName}-${viewport.width}.png`;
    await writeFile(
      join(outputDirectory, fileName),
      await captureStableScreenshot(page),
    );
  }
}

/** An open sheet moves only when its own size changes, so the width changes after the new height has rendered. */
async function resizeViewport(page, { width, height }) {
  await page.setViewportSize({ width: width + 1, height });
  await captureStableScreenshot(page);
  await page.setViewportSize({ width, height });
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
