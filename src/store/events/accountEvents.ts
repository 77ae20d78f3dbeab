import { baseApi } from '../../api/baseApi';
import type { ServerEventHandlers } from '../types';

export const accountEventHandlers = {
  'account:update': () => dispatch => {
    dispatch(
      baseApi.util.invalidateTags(['Me', 'LinkedCandidates', 'Verification']),
    );
  },
} satisfies Partial<ServerEventHandlers>;
