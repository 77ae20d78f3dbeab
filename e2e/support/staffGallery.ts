import { API_URL } from './addresses';
import { test as baseTest } from './fixtures';
import { openQueueItem, openStaffTab } from './staff';

export const PENDING_MEMBER_NAME = 'Zayd';
export const LONG_NAME = 'Fatima Zahra bint Abdurrahman Al-Hashimi';

export const test = baseTest.extend({
  openConsole: async ({ api, openApp }, provide) => {
    const staff = await api.createSession('staff@example.com');
    await provide(preparePage => openApp(staff, '/', preparePage));
  },
});

/** Merges `changes` into the real responses of the API URLs that match `glob`. */
export function overrideResponses(page, glob, changes) {
  return page.route(`${API_URL}${glob}`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...changes },
    });
  });
}

export function respondWithConflict(page, glob, code) {
  const json = {
    code,
    message: code,
    messageParameters: {},
    validationErrors: [],
  };
  return page.route(`${API_URL}${glob}`, route =>
    route.fulfill({ status: 409, json }),
  );
}

export function waitForQueue(page) {
  return page.getByRole('button').first().waitFor();
}

export async function openReport(page, t) {
  await openStaffTab(page, t, 'reports');
  await openQueueItem(page, t('options.reportReason.not_serious'));
}
