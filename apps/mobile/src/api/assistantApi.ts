import { baseApi } from './baseApi';
import type { Schemas } from './types';

export type ChatMessage = Schemas['ChatMessage'];
export type PlanDraft = Schemas['PlanDraft'];

/** The reads. Calls to the model are in assistant/requests.ts. */
export const assistantApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAssistantInfo: build.query<Schemas['AssistantInfo'], void>({
      query: () => ({ url: '/assistant' }),
    }),
    listChatMessages: build.infiniteQuery<Schemas['ChatPage'], string, number | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: boardId, pageParam: before }) => ({
        url: `/boards/${boardId}/chat`,
        params: { before },
      }),
      providesTags: ['Chat'],
    }),
    getPlan: build.query<Schemas['PlanResponse'], string>({
      query: boardId => ({ url: `/boards/${boardId}/plan` }),
    }),
  }),
});

export const { useGetAssistantInfoQuery, useListChatMessagesInfiniteQuery, useGetPlanQuery } =
  assistantApi;
