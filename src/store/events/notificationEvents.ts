import { baseApi } from '../../api/baseApi';
import type { ServerEventHandlers } from '../types';

export const notificationEventHandlers = {
  'notification:new': () => dispatch => {
    dispatch(baseApi.util.invalidateTags(['Notifications', 'Me']));
  },
} satisfies Partial<ServerEventHandlers>;
