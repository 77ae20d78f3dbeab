import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from './addresses';
import { createApiClient } from './apiClient';
import { saveScreenshots } from './screenshots';
import { createTranslator } from './translations';

export { expect };

export const test = baseTest.extend({
  language: ({ locale }, provide) => provide(locale.split('-')[0]),

  t: ({ language }, provide) => provide(createTranslator(language)),

  api: ({ request }, provide) => provide(createApiClient(request)),

  /** `openApp(member, path, preparePage)` opens a separate phone; `member` is null when signed out. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (member, path = '/', preparePage = async () => {}) => {
      const localStorage = member
        ? [{ name: 'baytain.token', value: member.token }]
        : [];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: PREVIEW_URL, localStorage }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      await preparePage(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  captureScreen: ({ language }, provide) =>
    provide((page, screenName) => saveScreenshots(page, language, screenName)),
});
