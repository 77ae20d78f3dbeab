import { expect } from '@playwright/test';

/** Returns everything that the app has stored on the phone, as one string. */
export async function readStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export function waitUntilStored(page, text) {
  return expect.poll(() => readStorage(page)).toContain(text);
}
