import { api, type ListMembersApiArg, type MemberPage } from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListMemberPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMemberPages: build.infiniteQuery<MemberPage, ListMembersApiArg, Cursor>({
      ...createPagedQueryOptions('/members'),
      providesTags: ['Member'],
    }),
  }),
});
