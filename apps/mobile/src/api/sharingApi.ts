import type { Dispatch } from '@reduxjs/toolkit';

import { baseApi } from './baseApi';
import type { Schemas } from './types';

export type Sharing = Schemas['Sharing'];
export type AssignableRole = Schemas['AssignableRole'];

interface BoardRequest {
  boardId: string;
}

/** A member or a pending invitation. */
export interface RecipientRequest extends BoardRequest {
  collection: 'members' | 'invitations';
  id: string;
}

interface MutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Sharing }>;
}

/** Each change answers with the whole state, which replaces the cached one. */
function storeReply({ boardId }: BoardRequest, { dispatch, queryFulfilled }: MutationLifecycle) {
  queryFulfilled.then(
    ({ data }) => {
      const entry = { endpointName: 'getSharing', arg: boardId, value: data } as const;
      dispatch(sharingApi.util.upsertQueryEntries([entry]));
    },
    // A refusal can mean that the cached state is out of date.
    () => dispatch(baseApi.util.invalidateTags(['Sharing']))
  );
}

function getRecipientUrl({ boardId, collection, id }: RecipientRequest): string {
  return `/boards/${boardId}/sharing/${collection}/${id}`;
}

export const sharingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSharing: build.query<Sharing, string>({
      query: boardId => ({ url: `/boards/${boardId}/sharing` }),
      providesTags: ['Sharing'],
    }),
    updateLink: build.mutation<Sharing, BoardRequest & Schemas['LinkAccessRequest']>({
      query: ({ boardId, ...data }) => ({
        method: 'PUT',
        url: `/boards/${boardId}/sharing/link`,
        data,
      }),
      onQueryStarted: storeReply,
    }),
    sendInvitation: build.mutation<Sharing, BoardRequest & Schemas['InvitationRequest']>({
      query: ({ boardId, ...data }) => ({
        method: 'POST',
        url: `/boards/${boardId}/sharing/invitations`,
        data,
      }),
      onQueryStarted: storeReply,
    }),
    assignRole: build.mutation<Sharing, RecipientRequest & Schemas['RoleRequest']>({
      query: ({ role, ...recipient }) => ({
        method: 'PATCH',
        url: getRecipientUrl(recipient),
        data: { role },
      }),
      onQueryStarted: storeReply,
    }),
    removeRecipient: build.mutation<Sharing, RecipientRequest>({
      query: recipient => ({ method: 'DELETE', url: getRecipientUrl(recipient) }),
      onQueryStarted: storeReply,
    }),
    leaveBoard: build.mutation<void, string>({
      query: boardId => ({ method: 'POST', url: `/boards/${boardId}/leave` }),
    }),
    joinBoard: build.mutation<Schemas['JoinResult'], string>({
      query: token => ({ method: 'POST', url: '/join', data: { token } }),
    }),
  }),
});

export const {
  useAssignRoleMutation,
  useRemoveRecipientMutation,
  useSendInvitationMutation,
  useUpdateLinkMutation,
} = sharingApi;
