import { baseApi } from './baseApi';
import { isTransportError } from './errors';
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

export const authApi = baseApi.injectEndpoints({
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
      // A refusal can mean that another phone has already chosen the role.
      invalidatesTags: (_, error) => (isTransportError(error) ? [] : ['Me']),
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
