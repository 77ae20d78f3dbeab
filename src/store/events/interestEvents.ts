import { baseApi } from '../../api/baseApi';
import {
  listInterestChangeTags,
  patchCardInterest,
} from '../../api/interestsApi';
import { meApi } from '../../api/meApi';
import type { ServerEventHandlers } from '../types';

const selectMe = meApi.endpoints.getMe.select({});

export const interestEventHandlers = {
  'interest:update':
    ({ interest, otherProfileId, profileId }) =>
    (dispatch, getState) => {
      const isGuardian = selectMe(getState()).data?.user.role === 'guardian';
      const actorQuery = isGuardian ? { actingProfileId: profileId } : {};
      dispatch(patchCardInterest(actorQuery, otherProfileId, interest));
      dispatch(
        baseApi.util.invalidateTags([
          ...listInterestChangeTags(otherProfileId, interest.status),
        ]),
      );
    },
} satisfies Partial<ServerEventHandlers>;
