import { baseApi } from '../../api/baseApi';
import {
  listInterestChangeTags,
  patchCardInterest,
} from '../../api/interestsApi';
import { listActorQueries } from '../../api/profileCache';
import type { ServerEventHandlers } from '../types';

export const interestEventHandlers = {
  'interest:update':
    ({ interest, otherProfileId, profileId }) =>
    dispatch => {
      for (const actorQuery of listActorQueries(profileId)) {
        dispatch(patchCardInterest(actorQuery, otherProfileId, interest));
      }
      dispatch(
        baseApi.util.invalidateTags([
          ...listInterestChangeTags(otherProfileId, interest.status),
        ]),
      );
    },
} satisfies Partial<ServerEventHandlers>;
