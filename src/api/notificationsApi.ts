import { baseApi } from './baseApi';
import { createProfileTag } from './cacheTags';
import { cursorPagination, type Cursor } from './pagination';
import type {
  CategoryPreference,
  EmptyResponse,
  NotificationPage,
  NotificationPreferences,
  PushTokenRequest,
} from './schema.generated';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam },
      }),
      // A block or a revoked guardian link hides notifications.
      providesTags: data => [
        'Notifications',
        'Blocks',
        'LinkedCandidates',
        ...(data?.pages ?? [])
          .flatMap(page => page.items)
          .flatMap(({ otherProfileId }) =>
            otherProfileId ? createProfileTag(otherProfileId) : [],
          ),
      ],
    }),
    markNotificationRead: build.mutation<EmptyResponse, string>({
      query: notificationId => ({
        method: 'POST',
        url: `/notifications/${notificationId}/read`,
      }),
      invalidatesTags: result => (result ? ['Notifications', 'Me'] : []),
    }),
    markAllNotificationsRead: build.mutation<EmptyResponse, void>({
      query: () => ({ method: 'POST', url: '/notifications/read' }),
      invalidatesTags: result => (result ? ['Notifications', 'Me'] : []),
    }),
    listNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ url: '/notification-preferences' }),
      providesTags: ['NotificationPreferences'],
    }),
    setNotificationPreference: build.mutation<
      EmptyResponse,
      CategoryPreference
    >({
      query: data => ({
        method: 'PATCH',
        url: '/notification-preferences',
        data,
      }),
      onQueryStarted(preference, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            'listNotificationPreferences',
            undefined,
            ({ items }) => {
              const index = items.findIndex(
                item => item.category === preference.category,
              );
              items[index] = preference;
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: result => (result ? ['NotificationPreferences'] : []),
    }),
    registerPushToken: build.mutation<EmptyResponse, PushTokenRequest>({
      query: data => ({ method: 'PUT', url: '/push-token', data }),
    }),
  }),
});

export const {
  useListNotificationPreferencesQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useSetNotificationPreferenceMutation,
} = notificationsApi;
