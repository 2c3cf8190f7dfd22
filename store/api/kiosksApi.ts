import { api, type KioskPage, type ListKiosksApiArg } from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListKioskPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listKioskPages: build.infiniteQuery<KioskPage, ListKiosksApiArg, Cursor>({
      ...createPagedQueryOptions('/kiosks'),
      providesTags: ['Kiosk'],
    }),
  }),
});
