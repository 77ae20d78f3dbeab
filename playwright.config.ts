import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
const LARGE_TEXT = { ...SMALL_PHONE, fontScale: 2, isMobile: true };
const GALLERY_VARIANTS = {
  en: { deviceScaleFactor: 1.5 },
  'en-small': SMALL_PHONE,
  'en-large-text': LARGE_TEXT,
  ar: { locale: 'ar-SA' },
  ur: { locale: 'ur-PK' },
  'ur-large-text': { ...LARGE_TEXT, locale: 'ur-PK' },
};

const chromiumPath =
  process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!chromiumPath) {
  throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...REGULAR_PHONE,
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    ...Object.entries(GALLERY_VARIANTS).map(([name, use]) => ({
      name: `gallery-${name}`,
      testDir: 'e2e/gallery',
      use,
    })),
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --port ${API_PORT} --preview-port ${PREVIEW_PORT} --scratch-database baytain_e2e_${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
