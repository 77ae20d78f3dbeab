import type { SocketConnection } from '../../services/socketConnection';
import type { AppDispatch, ServerEventHandlers } from '../types';
import { accountEventHandlers } from './accountEvents';
import { chatEventHandlers } from './chatEvents';
import { guardianEventHandlers } from './guardianEvents';
import { interestEventHandlers } from './interestEvents';
import { notificationEventHandlers } from './notificationEvents';
import { privacyEventHandlers } from './privacyEvents';
import { shortlistEventHandlers } from './shortlistEvents';

const handlers: ServerEventHandlers = {
  ...accountEventHandlers,
  ...chatEventHandlers,
  ...guardianEventHandlers,
  ...interestEventHandlers,
  ...notificationEventHandlers,
  ...privacyEventHandlers,
  ...shortlistEventHandlers,
};

export function subscribeToServerEvents(
  socket: SocketConnection,
  dispatch: AppDispatch,
): void {
  socket.onEvent((eventName, payload) => {
    const handler = handlers[eventName];
    // A newer server can emit events that this version of the app does not handle.
    if (handler !== undefined) {
      dispatch(handler(payload));
    }
  });
}
