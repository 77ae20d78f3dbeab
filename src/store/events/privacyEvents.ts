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
      // A list that omitted a hidden profile has no tag for it, so the lists are named too.
      dispatch(
        baseApi.util.invalidateTags([
          createProfileTag(otherProfileId),
          'Interests',
          'Me',
          'PhotoRequests',
          'Shortlist',
        ]),
      );
    },
} satisfies Partial<ServerEventHandlers>;
