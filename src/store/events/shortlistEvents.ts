import { baseApi } from '../../api/baseApi';
import { listActorQueries, patchProfileCard } from '../../api/profileCache';
import type { ServerEventHandlers } from '../types';

export const shortlistEventHandlers = {
  'shortlist:update':
    ({ isShortlisted, otherProfileId, profileId }) =>
    dispatch => {
      for (const actorQuery of listActorQueries(profileId)) {
        dispatch(
          patchProfileCard(actorQuery, otherProfileId, { isShortlisted }),
        );
      }
      dispatch(baseApi.util.invalidateTags(['Shortlist']));
    },
} satisfies Partial<ServerEventHandlers>;
