import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import type {
  SocketConnection,
  SocketRequest,
} from '../services/socketConnection';
import type { RequestError } from './errors';
import type { HttpClient, HttpRequest } from './httpClient';

export type Transports = { httpClient: HttpClient; socket: SocketConnection };

/** The query parameter with which a guardian names the candidate. Empty for a candidate. */
export type ActorQuery = { actingProfileId?: string };

export const httpRequestSettled = createAction<{ error?: RequestError }>(
  'api/httpRequestSettled',
);

const sendRequest: BaseQueryFn<
  HttpRequest | SocketRequest,
  unknown,
  RequestError
> = async (request, { dispatch, extra }) => {
  // RTK Query types the store's thunk extra argument as unknown.
  const { httpClient, socket } = extra as Transports;
  if (!('url' in request)) {
    return socket.sendRequest(request);
  }
  const result = await httpClient.sendRequest(request);
  dispatch(httpRequestSettled('error' in result ? result : {}));
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  extractRehydrationInfo: (action, { reducerPath }) =>
    // Naming the payload's type, which is this API's state, would make the definition circular.
    action.type === REHYDRATE && action.key === reducerPath
      ? (action.payload as never)
      : undefined,
  // The default, 60 seconds, would erase the offline cache. cachePersistence.ts bounds its size.
  keepUnusedDataFor: Infinity,
  // A screen shows its cached data at once and refreshes it with one request.
  refetchOnMountOrArgChange: true,
  tagTypes: [
    'Blocks',
    'Chat',
    'Chats',
    'Discover',
    'GuardianActivity',
    'GuardianLinks',
    'Interests',
    'LinkedCandidates',
    'Me',
    'NotificationPreferences',
    'Notifications',
    'PhotoRequests',
    'Profile',
    'Shortlist',
    'StaffReports',
    'StaffVerifications',
    'Verification',
  ],
});
