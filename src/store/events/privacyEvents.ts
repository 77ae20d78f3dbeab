import { baseApi } from '../../api/baseApi';
import { createProfileTag } from '../../api/cacheTags';
import type { ServerEventHandlers } from '../types';

export const privacyEventHandlers = {
  'photo-request:update': () => dispatch => {
    dispatch(baseApi.util.invalidateTags(['PhotoRequests', 'Me']));
  },
  'profile:access':
    ({ otherProfileId }) =>
    dispatch => {
      dispatch(baseApi.util.invalidateTags([createProfileTag(otherProfileId)]));
    },
} satisfies Partial<ServerEventHandlers>;
