import { baseApi, type ActorQuery } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';
import type {
  InterestCategory,
  InterestPage,
  InterestResponse,
  SendInterestRequest,
} from './schema.generated';

type InterestListQuery = ActorQuery & { category: InterestCategory };

type ResolveInterestArguments = ActorQuery & {
  interestId: string;
  action: 'accept' | 'decline' | 'withdraw';
};

export const interestsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listInterests: build.infiniteQuery<InterestPage, InterestListQuery, Cursor>(
      {
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: '/interests',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['Interests'],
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
      invalidatesTags: result => (result ? ['Interests', 'Me'] : []),
    }),
    resolveInterest: build.mutation<InterestResponse, ResolveInterestArguments>(
      {
        query: ({ actingProfileId, interestId, action }) => ({
          method: 'POST',
          url: `/interests/${interestId}/${action}`,
          params: { actingProfileId },
        }),
        invalidatesTags: result => (result ? ['Interests', 'Chats', 'Me'] : []),
      },
    ),
  }),
});

export const { useListInterestsInfiniteQuery } = interestsApi;
