import { expect } from '@playwright/test';
import { API_URL } from './addresses';

const pendingRequestsByPage = new WeakMap();

export function trackPendingRequests(page) {
  const requests = new Set();
  pendingRequestsByPage.set(page, requests);
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      requests.clear();
    } else if (request.resourceType() === 'xhr') {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
}

/** Waits for pending requests first, because a late response clears the app's offline state. */
export async function disableNetwork(page) {
  await expect.poll(() => pendingRequestsByPage.get(page).size).toBe(0);
  await page.context().setOffline(true);
}

export function enableNetwork(page) {
  return page.context().setOffline(false);
}

function matchApiPath(path) {
  return url => url.origin === API_URL && url.pathname.startsWith(path);
}

/** Leaves the API requests under `path` unanswered. */
export function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}

/** Fails the API requests under `path` as a missing network does. */
export function abortRequests(page, path) {
  return page.route(matchApiPath(path), route => route.abort());
}

/** Answers the API requests under `path` as a proxy does while the server is down. */
export function failRequests(page, path) {
  return page.route(matchApiPath(path), route =>
    route.fulfill({ status: 502 }),
  );
}

/** Returns a list that receives "<method> <path>" for each later API request, images excepted. */
export function recordApiRequests(page) {
  const requests = [];
  page.on('request', request => {
    const { origin, pathname } = new URL(request.url());
    if (origin === API_URL && request.resourceType() !== 'image') {
      requests.push(`${request.method()} ${pathname}`);
    }
  });
  return requests;
}
