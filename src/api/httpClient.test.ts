import axios from 'axios';
import { createHttpClient } from './httpClient';

function sendThroughAdapter(adapter, request = { url: '/me' }) {
  axios.defaults.adapter = adapter;
  return createHttpClient('http://127.0.0.1', 'token').sendRequest(request);
}

/** Returns an adapter that reports upload progress every `intervalMs` and responds after a minute. */
function createSlowAdapter(intervalMs) {
  return ({ onUploadProgress, signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      setInterval(() => onUploadProgress({ progress: 0.5 }), intervalMs);
      setTimeout(() => resolve({ status: 200, data: {} }), 60_000);
    });
}

test.each([
  ['a stalled upload times out', 16_000, { error: { kind: 'timeout' } }],
  ['a slow upload that progresses completes', 14_000, { data: {} }],
])('%s', async (_, progressIntervalMs, expectedResult) => {
  const result = sendThroughAdapter(createSlowAdapter(progressIntervalMs));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toEqual(expectedResult);
});

test.each([
  ['a proxy’s error page', 502],
  ['a captive portal’s page', 200],
])('%s is reported as unavailable', async (_, status) => {
  const result = await sendThroughAdapter(async () => ({
    status,
    data: '<html></html>',
  }));

  expect(result).toEqual({ error: { kind: 'unavailable' } });
});

test('an API error keeps its code', async () => {
  const data = { code: 'not_found', validationErrors: [] };

  const result = await sendThroughAdapter(async () => ({ status: 404, data }));

  expect(result.error).toMatchObject({ kind: 'response', code: 'not_found' });
});

test('a list parameter repeats its name', async () => {
  const result = await sendThroughAdapter(
    async config => ({ status: 200, data: { uri: axios.getUri(config) } }),
    {
      url: '/discover',
      params: { sect: ['sunni', 'shia'] },
    },
  );

  expect(result.data.uri).toBe(
    'http://127.0.0.1/discover?sect=sunni&sect=shia',
  );
});
