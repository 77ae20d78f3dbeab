import { baseApi } from '../../api/baseApi';
import { LINK_CHANGE_TAGS } from '../../api/guardianLinksApi';
import { eraseLinkedCandidate } from '../../api/linkedCandidatesApi';
import type { ServerEventHandlers } from '../types';

export const guardianEventHandlers = {
  'guardian:activity': () => dispatch => {
    dispatch(baseApi.util.invalidateTags(['GuardianActivity']));
  },
  'guardian:unlink':
    ({ profileId }) =>
    dispatch => {
      dispatch(eraseLinkedCandidate(profileId));
      dispatch(baseApi.util.invalidateTags([...LINK_CHANGE_TAGS]));
    },
  'guardian:update': () => dispatch => {
    dispatch(baseApi.util.invalidateTags([...LINK_CHANGE_TAGS]));
  },
} satisfies Partial<ServerEventHandlers>;
