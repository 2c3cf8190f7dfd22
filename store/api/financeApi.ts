import { api, type FinanceEntryPage, type ListFinanceEntriesApiArg } from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListFinanceEntryPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listFinanceEntryPages: build.infiniteQuery<FinanceEntryPage, ListFinanceEntriesApiArg, Cursor>({
      ...createPagedQueryOptions('/finance/entries'),
      providesTags: ['FinanceEntry', 'Store'],
    }),
  }),
});
