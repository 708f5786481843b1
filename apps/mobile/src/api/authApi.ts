import { baseApi } from './baseApi';
import type { Schemas } from './types';

export const { useGetProvidersQuery, useSendSignInEmailMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    getProviders: build.query<Schemas['SignInProviders'], void>({
      query: () => ({ url: '/auth/providers' }),
    }),
    sendSignInEmail: build.mutation<void, string>({
      query: email => ({ method: 'POST', url: '/auth/email', data: { email } }),
    }),
  }),
});
