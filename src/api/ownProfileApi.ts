import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ProfileStep } from '../constants/profileSteps';
import type { LocalImage } from '../services/types';
import { baseApi, type ActorQuery } from './baseApi';
import { meApi } from './meApi';
import type { OwnProfile, ProfileChanges } from './schema.generated';
import { createImageForm, type UploadOptions } from './uploads';

type SetupStepArguments = { step: ProfileStep; values: ProfileChanges };
type EditArguments = ActorQuery & { changes: ProfileChanges };
type PhotoArguments = ActorQuery & { photoId: string };
type PhotoUploadArguments = ActorQuery &
  UploadOptions & { clientId: string; photo: LocalImage };

type MutationLifecycle = {
  dispatch: ThunkDispatch<
    { api: ReturnType<typeof baseApi.reducer> },
    unknown,
    UnknownAction
  >;
  queryFulfilled: Promise<{ data: OwnProfile }>;
};

/** Writes the profile that a mutation returns into the cached response of GET /me. */
async function cacheProfile(
  { actingProfileId }: ActorQuery,
  { dispatch, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  // The caller of the mutation receives its error.
  const result = await queryFulfilled.catch(() => null);
  if (result !== null) {
    dispatch(
      meApi.util.updateQueryData('getMe', { actingProfileId }, me => {
        me.profile = result.data;
      }),
    );
  }
}

export const ownProfileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    saveSetupStep: build.mutation<OwnProfile, SetupStepArguments>({
      query: ({ step, values }) => ({
        method: 'PUT',
        url: `/profile/steps/${step}`,
        data: values,
      }),
      onQueryStarted: (_, lifecycle) => cacheProfile({}, lifecycle),
    }),
    editProfile: build.mutation<OwnProfile, EditArguments>({
      query: ({ changes, ...params }) => ({
        method: 'PATCH',
        url: '/profile',
        params,
        data: changes,
      }),
      onQueryStarted: cacheProfile,
      // Values change every score, and a new name or birth date hides other members.
      invalidatesTags: (result, _error, { changes }) =>
        result && (changes.values || changes.displayName || changes.dob)
          ? ['Discover', 'Interests', 'Shortlist', 'Verification']
          : [],
    }),
    uploadPhoto: build.mutation<OwnProfile, PhotoUploadArguments>({
      query: ({ photo, onProgress, ...params }) => ({
        method: 'POST',
        url: '/photos',
        params,
        data: createImageForm({ photo }),
        onProgress,
      }),
      onQueryStarted: cacheProfile,
    }),
    removePhoto: build.mutation<OwnProfile, PhotoArguments>({
      query: ({ photoId, ...params }) => ({
        method: 'DELETE',
        url: `/photos/${photoId}`,
        params,
      }),
      onQueryStarted: cacheProfile,
    }),
    setMainPhoto: build.mutation<OwnProfile, PhotoArguments>({
      query: ({ photoId, ...params }) => ({
        method: 'POST',
        url: `/photos/${photoId}/main`,
        params,
      }),
      onQueryStarted: cacheProfile,
    }),
  }),
});

export const {
  useRemovePhotoMutation,
  useSaveSetupStepMutation,
  useSetMainPhotoMutation,
  useUploadPhotoMutation,
} = ownProfileApi;
