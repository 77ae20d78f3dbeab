import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { getLanguageDirection } from '../../src/utils/textDirection';
import { listSeriousViolations } from './accessibility';
import { PREVIEW_URL } from './addresses';
import { createApiClient } from './apiClient';
import { trackPendingRequests } from './network';
import { saveScreenshot } from './screenshots';

export { expect };

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  safeAreaInsets: [{}, { option: true }],

  language: ({ locale }, provide) => provide(locale.split('-')[0]),

  t: ({ language }, provide) => provide(createI18n(language).t),

  api: ({ request }, provide) => provide(createApiClient(request)),

  /** `openApp(member, path, preparePage)` opens a separate phone; `member` is null when signed out. */
  openApp: async (
    { browser, fontScale, language, safeAreaInsets },
    provide,
  ) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (member, path = '/', preparePage = async () => {}) => {
      const localStorage = [
        { name: 'baytain.fontScale', value: String(fontScale) },
        {
          name: 'baytain.layoutDirection',
          value: getLanguageDirection(language),
        },
        ...(member ? [{ name: 'baytain.token', value: member.token }] : []),
      ];
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: PREVIEW_URL, localStorage }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      const cdpSession = await context.newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: safeAreaInsets,
      });
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      trackPendingRequests(page);
      await preparePage(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** `captureScreen(page, screenName)` saves a screenshot and scans the screen's accessibility. */
  captureScreen: ({ fontScale, language, viewport }, provide) =>
    provide(async (page, screenName) => {
      const suffix = fontScale === 1 ? viewport.width : 'large-text';
      await saveScreenshot(page, `${language}/${screenName}-${suffix}.png`);
      if (test.info().project.name === 'gallery-en') {
        expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
      }
    }),
});
