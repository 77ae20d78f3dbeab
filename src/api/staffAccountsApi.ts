import type { Identifier } from '../utils/identifiers';
import { baseApi } from './baseApi';
import type { AccountLookupResponse, StaffAccount } from './schema.generated';

export type StatusAction = 'block' | 'unblock';

const staffAccountsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    findAccount: build.query<AccountLookupResponse, Identifier>({
      query: data => ({ method: 'POST', url: '/staff/accounts/lookup', data }),
      keepUnusedDataFor: 0,
    }),
    changeAccountStatus: build.mutation<
      StaffAccount,
      { userId: string; action: StatusAction }
    >({
      query: ({ userId, action }) => ({
        method: 'POST',
        url: `/staff/accounts/${userId}/${action}`,
      }),
      invalidatesTags: result => (result ? ['StaffVerifications'] : []),
    }),
  }),
});

/** Returns a thunk that makes `account` the cached result of the lookup of `identifier`. */
export function replaceLookupResult(
  identifier: Identifier,
  account: StaffAccount,
): ReturnType<typeof staffAccountsApi.util.updateQueryData> {
  return staffAccountsApi.util.updateQueryData(
    'findAccount',
    identifier,
    () => ({ account }),
  );
}

export const { useChangeAccountStatusMutation, useFindAccountQuery } =
  staffAccountsApi;
