import { baseApi } from './baseApi';
import type { Schemas } from './types';

export const { useSendReportMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    sendReport: build.mutation<void, Schemas['ReportRequest']>({
      query: data => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
