import { API_URL } from './addresses';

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
