import { baseApi } from './baseApi';
import type { Schemas } from './types';

export type Account = Schemas['Account'];

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, Schemas['UpdateAccountRequest']>({
      query: data => ({ method: 'PATCH', url: '/account', data }),
      // A read that was already in flight could otherwise restore the previous values.
      invalidatesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;
