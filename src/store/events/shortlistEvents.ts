import { baseApi } from '../../api/baseApi';
import { patchProfileCard } from '../../api/profileCache';
import type { ServerEventHandlers } from '../types';

export const shortlistEventHandlers = {
  'shortlist:update':
    ({ isShortlisted, otherProfileId, profileId }) =>
    dispatch => {
      // A candidate's cache has only the first key, and a guardian's only the second.
      for (const actorQuery of [{}, { actingProfileId: profileId }]) {
        dispatch(
          patchProfileCard(actorQuery, otherProfileId, { isShortlisted }),
        );
      }
      dispatch(baseApi.util.invalidateTags(['Shortlist']));
    },
} satisfies Partial<ServerEventHandlers>;
