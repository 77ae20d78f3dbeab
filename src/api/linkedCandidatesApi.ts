import { Image } from 'expo-image';
import { linkedCandidatesLoaded } from '../store/cache/cacheReducer';
import type { AppThunk } from '../store/types';
import { baseApi } from './baseApi';
import type {
  CandidateLink,
  LinkedCandidatesResponse,
  RedeemInviteRequest,
} from './schema.generated';

/** A suspended link also counts toward `maxCandidateCount`. */
export function countLinks(response: LinkedCandidatesResponse): number {
  return response.candidates.length + response.suspendedLinks.length;
}

function listProfileIds(response?: LinkedCandidatesResponse): string[] {
  return response?.candidates.map(candidate => candidate.profileId) ?? [];
}

/** A guardian's phone caches only their candidates' photos, and expo-image cannot remove one. */
function clearImageCaches(): void {
  Image.clearDiskCache();
  Image.clearMemoryCache();
}

const linkedCandidatesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLinkedCandidates: build.query<LinkedCandidatesResponse, void>({
      query: () => ({ url: '/linked-candidates' }),
      providesTags: ['LinkedCandidates'],
      async onQueryStarted(_args, { dispatch, getCacheEntry, queryFulfilled }) {
        const previousIds = listProfileIds(getCacheEntry().data);
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          const profileIds = listProfileIds(result.data);
          dispatch(linkedCandidatesLoaded(profileIds));
          if (previousIds.some(id => !profileIds.includes(id))) {
            clearImageCaches();
          }
        }
      },
    }),
    redeemInvite: build.mutation<CandidateLink, RedeemInviteRequest>({
      query: data => ({ method: 'POST', url: '/guardian-links', data }),
      // After an error too: a request whose response was lost can have created the link.
      invalidatesTags: ['LinkedCandidates'],
    }),
  }),
});

/** Erases the cached data, images and queued writes of the candidate `profileId`, without a request. */
export function eraseLinkedCandidate(profileId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      linkedCandidatesApi.util.updateQueryData(
        'listLinkedCandidates',
        undefined,
        draft => {
          draft.candidates = draft.candidates.filter(
            candidate => candidate.profileId !== profileId,
          );
        },
      ),
    );
    const { data } =
      linkedCandidatesApi.endpoints.listLinkedCandidates.select()(getState());
    if (data !== undefined) {
      dispatch(linkedCandidatesLoaded(listProfileIds(data)));
    }
    clearImageCaches();
  };
}

export const { useListLinkedCandidatesQuery, useRedeemInviteMutation } =
  linkedCandidatesApi;
