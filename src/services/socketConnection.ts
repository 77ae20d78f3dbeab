import { io } from 'socket.io-client';
import type { RequestResult } from '../api/errors';
import type {
  ClientEventPayloads,
  ErrorResponse,
  ServerEventPayloads,
} from '../api/schema.generated';
import { REQUEST_TIMEOUT_MS } from '../constants/network';

export type SocketRequest = {
  [Name in keyof ClientEventPayloads]: {
    eventName: Name;
    payload: ClientEventPayloads[Name];
  };
}[keyof ClientEventPayloads];

export type ServerEventListener = <Name extends keyof ServerEventPayloads>(
  eventName: Name,
  payload: ServerEventPayloads[Name],
) => void;

export type SocketConnection = {
  connect(): void;
  disconnect(): void;
  sendRequest(request: SocketRequest): Promise<RequestResult>;
  onEvent(listener: ServerEventListener): void;
  /** `isReconnection` is true after a lost connection or a failed attempt: events may be missing. */
  onConnect(listener: (isReconnection: boolean) => void): void;
  /** The server refused or closed the connection. Socket.IO does not reconnect after either. */
  onRejection(listener: () => void): void;
};

type Acknowledgement = { data: unknown } | { error: ErrorResponse };

export function createSocketConnection(
  apiUrl: string,
  token: string | null,
): SocketConnection {
  const socket = io(apiUrl, {
    auth: { token },
    autoConnect: false,
    // The default reuses one connection manager across sessions.
    forceNew: true,
    // The server disables polling, which would need sticky sessions.
    transports: ['websocket'],
  });

  async function sendRequest({
    eventName,
    payload,
  }: SocketRequest): Promise<RequestResult> {
    // Socket.IO would buffer the event; the outbox is the only queue.
    if (!socket.connected) {
      return { error: { kind: 'network' } };
    }
    try {
      const acknowledgement: Acknowledgement = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(eventName, payload);
      return 'error' in acknowledgement
        ? { error: { kind: 'response', ...acknowledgement.error } }
        : acknowledgement;
    } catch {
      return { error: { kind: socket.connected ? 'timeout' : 'network' } };
    }
  }

  function onConnect(listener: (isReconnection: boolean) => void): void {
    let isReconnection = false;
    socket.on('connect_error', () => (isReconnection = true));
    socket.on('disconnect', () => (isReconnection = true));
    socket.on('connect', () => listener(isReconnection));
  }

  function onRejection(listener: () => void): void {
    const notifyIfInactive = () => !socket.active && listener();
    socket.on('connect_error', notifyIfInactive);
    socket.on('disconnect', notifyIfInactive);
  }

  return {
    connect: () => socket.connect(),
    disconnect: () => socket.off().disconnect(),
    sendRequest,
    onEvent: listener => socket.onAny(listener),
    onConnect,
    onRejection,
  };
}
