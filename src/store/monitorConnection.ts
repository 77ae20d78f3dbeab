import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { baseApi, httpRequestSettled } from '../api/baseApi';
import { isTransportError } from '../api/errors';
import {
  connectionLost,
  connectionRestored,
  serverResponded,
} from './connectionSlice';
import { addAppListener } from './listeners';
import type { AppThunk } from './types';

const REJECTED_SOCKET_RETRY_MS = 5000;

// The default reachability check polls a Google address; responses from the API replace it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Opens the socket and keeps `state.connection` current. Returns the function that stops both. */
export function monitorConnection(): AppThunk<() => void> {
  return (dispatch, getState, { socket }) => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const isOffline = () => getState().connection.isOffline;

    // NetInfo can be wrong in both directions, so it never prevents a request.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(
      ({ isConnected }) => {
        if (isConnected === false) {
          dispatch(connectionLost());
        } else if (isOffline()) {
          dispatch(connectionRestored());
        }
      },
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          dispatch(connectionRestored());
        }
      },
    );
    dispatch(
      addAppListener({
        actionCreator: httpRequestSettled,
        effect({ payload: { error } }) {
          if (error?.kind === 'network') {
            dispatch(connectionLost());
          } else if (isOffline() && !isTransportError(error)) {
            dispatch(serverResponded());
          }
        },
      }),
    );

    socket.onConnect(isReconnection =>
      dispatch(
        isReconnection || isOffline()
          ? connectionRestored()
          : serverResponded(),
      ),
    );
    socket.onRejection(() => {
      // If the session was revoked, this refetch gets a 401, which signs the member out.
      dispatch(baseApi.util.invalidateTags(['Me']));
      retryTimer = setTimeout(socket.connect, REJECTED_SOCKET_RETRY_MS);
    });
    socket.connect();

    return () => {
      clearTimeout(retryTimer);
      socket.disconnect();
      appStateSubscription.remove();
      unsubscribeFromNetInfo();
    };
  };
}
