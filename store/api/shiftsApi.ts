import { api, type ListShiftsApiArg, type ShiftPage } from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListShiftPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listShiftPages: build.infiniteQuery<ShiftPage, ListShiftsApiArg, Cursor>({
      ...createPagedQueryOptions('/shifts'),
      providesTags: ['Shift'],
    }),
  }),
});
