import { baseApi } from './baseApi';
import { hasErrorCode } from './errors';
import { meApi } from './meApi';
import type {
  Account,
  CandidateRoleRequest,
  EmptyResponse,
  GuardianRoleRequest,
  LanguageRequest,
  SendCodeRequest,
  SendCodeResponse,
  SessionResponse,
  SignInMethods,
  VerifyCodeRequest,
} from './schema.generated';

export type RoleChoice =
  | { role: 'candidate'; consent: CandidateRoleRequest }
  | { role: 'guardian'; consent: GuardianRoleRequest };

export type MemberRole = RoleChoice['role'];

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSignInMethods: build.query<SignInMethods, void>({
      query: () => ({ url: '/auth/methods' }),
    }),
    requestCode: build.mutation<SendCodeResponse, SendCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/request', data }),
    }),
    verifyCode: build.mutation<SessionResponse, VerifyCodeRequest>({
      query: data => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    endSession: build.mutation<EmptyResponse, void>({
      query: () => ({ method: 'POST', url: '/auth/sign-out' }),
    }),
    chooseRole: build.mutation<Account, RoleChoice>({
      query: ({ role, consent }) => ({
        method: 'PUT',
        url: `/me/role/${role}`,
        data: consent,
      }),
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        // The caller of the mutation displays its error.
        const result = await queryFulfilled.catch(() => null);
        if (result !== null) {
          dispatch(
            meApi.util.updateQueryData('getMe', {}, me => {
              me.user = result.data;
            }),
          );
        }
      },
      invalidatesTags: (_, error) =>
        hasErrorCode(error, 'role_already_chosen') ? ['Me'] : [],
    }),
    setLanguage: build.mutation<EmptyResponse, LanguageRequest>({
      query: data => ({ method: 'PUT', url: '/me/language', data }),
    }),
  }),
});

export const {
  useChooseRoleMutation,
  useEndSessionMutation,
  useGetSignInMethodsQuery,
  useRequestCodeMutation,
  useSetLanguageMutation,
  useVerifyCodeMutation,
} = authApi;
