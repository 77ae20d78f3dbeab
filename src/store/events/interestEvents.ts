import { baseApi } from '../../api/baseApi';
import type { ServerEventHandlers } from '../types';

export const interestEventHandlers = {
  'interest:update': () => dispatch => {
    dispatch(baseApi.util.invalidateTags(['Interests', 'Me']));
  },
} satisfies Partial<ServerEventHandlers>;
