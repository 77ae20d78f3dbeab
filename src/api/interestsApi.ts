import i18n from '../i18n/i18n';
import type { AppThunk } from '../store/types';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { baseApi, type ActorQuery } from './baseApi';
import { createProfileTag } from './cacheTags';
import {
  getErrorMessage,
  hasErrorCode,
  isTransportError,
  type RequestError,
} from './errors';
import { cursorPagination, type Cursor } from './pagination';
import { patchProfileCard } from './profileCache';
import type {
  EmptyResponse,
  InterestCategory,
  InterestPage,
  InterestResponse,
  InterestStatus,
  InterestSummary,
  MarkInterestsReadRequest,
  SendInterestRequest,
} from './schema.generated';

export type InterestAction = 'accept' | 'decline' | 'withdraw';

type InterestListQuery = ActorQuery & { category: InterestCategory };

type ResolveInterestArguments = ActorQuery & {
  action: InterestAction;
  interestId: string;
  otherProfileId: string;
};

/** Returns the tags of the responses that change when an interest reaches `status`. */
export function listInterestChangeTags(
  otherProfileId: string,
  status: InterestStatus,
) {
  const tags = [
    'Interests',
    'Chat',
    'GuardianActivity',
    'LinkedCandidates',
    'Me',
  ] as const;
  switch (status) {
    // An acceptance changes photo access and a decline starts a cooldown, which the server computes.
    case 'accepted':
    case 'declined':
      return [...tags, 'Chats', createProfileTag(otherProfileId)] as const;
    case 'withdrawn':
      return [...tags, 'Notifications'] as const;
    default:
      return tags;
  }
}

/** Updates the cached cards of `otherProfileId`. A card holds only a pending or accepted interest. */
export function patchCardInterest(
  actorQuery: ActorQuery,
  otherProfileId: string,
  interest: InterestSummary,
): AppThunk {
  const isActive =
    interest.status === 'pending' || interest.status === 'accepted';
  return patchProfileCard(actorQuery, otherProfileId, {
    interest: isActive ? interest : null,
  });
}

function listMutationTags(
  otherProfileId: string,
  interest?: InterestResponse | null,
  error?: RequestError,
) {
  if (interest) {
    return listInterestChangeTags(otherProfileId, interest.status);
  }
  // A rejection implies that the cached quota, list or card is out of date.
  return isTransportError(error)
    ? []
    : (['Interests', 'Me', createProfileTag(otherProfileId)] as const);
}

function isEndedInterestError(error: RequestError): boolean {
  return (
    hasErrorCode(error, 'interest_not_pending') ||
    hasErrorCode(error, 'not_found')
  );
}

export const interestsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listInterests: build.infiniteQuery<InterestPage, InterestListQuery, Cursor>(
      {
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: '/interests',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: data => [
          'Interests',
          ...(data?.pages ?? [])
            .flatMap(page => page.items)
            .map(interest => createProfileTag(interest.otherProfile.id)),
        ],
      },
    ),
    sendInterest: build.mutation<
      InterestResponse,
      ActorQuery & SendInterestRequest
    >({
      query: ({ actingProfileId, ...data }) => ({
        method: 'POST',
        url: '/interests',
        params: { actingProfileId },
        data,
      }),
      invalidatesTags: (interest, error, { toProfileId }) =>
        listMutationTags(toProfileId, interest, error),
      async onQueryStarted(
        { actingProfileId, toProfileId },
        { dispatch, queryFulfilled },
      ) {
        // The outbox handles a rejection.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            patchCardInterest({ actingProfileId }, toProfileId, result.data),
          );
        }
      },
    }),
    /** The result is null if the interest has already ended, so the outbox keeps no write to retry. */
    resolveInterest: build.mutation<
      InterestResponse | null,
      ResolveInterestArguments
    >({
      async queryFn(
        { action, interestId, otherProfileId, ...actorQuery },
        { dispatch },
        _extraOptions,
        sendRequest,
      ) {
        const { data, error } = await sendRequest({
          method: 'POST',
          url: `/interests/${interestId}/${action}`,
          params: actorQuery,
        });
        if (error && isEndedInterestError(error)) {
          showErrorToast(getErrorMessage(error));
          return { data: null };
        }
        if (error) {
          return { error };
        }
        const interest = data as InterestResponse;
        dispatch(patchCardInterest(actorQuery, otherProfileId, interest));
        showSuccessToast(i18n.t(`interests.resolved.${action}`));
        return { data: interest };
      },
      invalidatesTags: (interest, error, { otherProfileId }) =>
        listMutationTags(otherProfileId, interest, error),
    }),
    markInterestsRead: build.mutation<EmptyResponse, MarkInterestsReadRequest>({
      query: data => ({ method: 'POST', url: '/interests/read', data }),
    }),
  }),
});

export const { useListInterestsInfiniteQuery, useMarkInterestsReadMutation } =
  interestsApi;
