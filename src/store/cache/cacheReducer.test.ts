import { buildMe } from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { startTestSession } from '../../../test-support/testSession';
import { meApi } from '../../api/meApi';
import { linkedCandidatesLoaded } from './cacheReducer';

const ACTOR_QUERY = { actingProfileId: 'profile-maryam' };

function fetchCandidate(store) {
  return store.dispatch(
    meApi.endpoints.getMe.initiate(ACTOR_QUERY, { forceRefetch: true }),
  );
}

function getCachedCandidate(store) {
  return meApi.endpoints.getMe.select(ACTOR_QUERY)(store.getState()).data;
}

async function startSessionWithCachedCandidate() {
  const session = await startTestSession({ 'GET /me': buildMe() });
  await fetchCandidate(session.store);
  return session;
}

test.each([
  ['a network error keeps', NETWORK_ERROR_RESULT, buildMe()],
  ['a server error keeps', buildErrorResult('internal_error'), buildMe()],
  ['a 404 erases', buildErrorResult('not_found'), undefined],
  ['a 403 erases', buildErrorResult('permission_denied'), undefined],
])('%s the cached response', async (_, result, expectedData) => {
  const { server, store } = await startSessionWithCachedCandidate();
  server.routes['GET /me'] = result;

  await fetchCandidate(store);

  expect(getCachedCandidate(store)).toEqual(expectedData);
});

test.each([
  ['a linked candidate is kept', ['profile-maryam'], buildMe()],
  ['an unlinked candidate is erased', ['profile-omar'], undefined],
])('the data of %s', async (_, linkedProfileIds, expectedData) => {
  const { store } = await startSessionWithCachedCandidate();

  store.dispatch(linkedCandidatesLoaded(linkedProfileIds));

  expect(getCachedCandidate(store)).toEqual(expectedData);
});
