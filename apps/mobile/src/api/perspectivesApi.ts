import { baseApi } from './baseApi';
import type { Schemas } from './types';

export const { useListPerspectivesQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listPerspectives: build.query<Schemas['PerspectiveList'], void>({
      query: () => ({ url: '/perspectives' }),
      providesTags: ['Perspectives'],
    }),
  }),
});
