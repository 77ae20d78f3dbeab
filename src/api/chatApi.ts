import { baseApi } from './baseApi';
import { cacheMessage } from './chatCache';
import type {
  EmptyResponse,
  MarkDeliveredRequest,
  MarkReadRequest,
  MessageResponse,
  SendMessageRequest,
} from './schema.generated';

/** The chat writes, which all use the socket. */
export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    sendMessage: build.mutation<MessageResponse, SendMessageRequest>({
      query: payload => ({ eventName: 'message:send', payload }),
      // The server emits no message:new for a replay, so the acknowledgement is cached too.
      async onQueryStarted(
        { interestId },
        { dispatch, queryFulfilled },
      ): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheMessage({ interestId, message: result.data }));
        }
      },
    }),
    markMessagesDelivered: build.mutation<EmptyResponse, MarkDeliveredRequest>({
      query: payload => ({ eventName: 'message:delivered', payload }),
    }),
    markMessagesRead: build.mutation<EmptyResponse, MarkReadRequest>({
      query: payload => ({ eventName: 'message:read', payload }),
    }),
  }),
});
