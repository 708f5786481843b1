import { baseApi } from './baseApi';
import type { Schemas } from './types';

export type CustomPerspective = Schemas['CustomPerspective'];

export const {
  useListPerspectivesQuery,
  useSavePerspectiveMutation,
  useDeletePerspectiveMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listPerspectives: build.query<Schemas['PerspectiveList'], void>({
      query: () => ({ url: '/perspectives' }),
      providesTags: ['Perspectives'],
    }),
    savePerspective: build.mutation<CustomPerspective, CustomPerspective>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/perspectives/${id}`, data }),
      invalidatesTags: ['Perspectives'],
    }),
    deletePerspective: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/perspectives/${id}` }),
      invalidatesTags: ['Perspectives'],
    }),
  }),
});
