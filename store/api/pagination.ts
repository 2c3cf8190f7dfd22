import type { InfiniteQueryConfigOptions } from '@reduxjs/toolkit/query';

import type { ApiRequest } from './baseApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `nextCursor` of the previous page; null for the first page. */
export type Cursor = string | null;

interface PagedQueryOptions {
  infiniteQueryOptions: InfiniteQueryConfigOptions<Page<unknown>, Cursor, object>;
  query: (input: { queryArg: object; pageParam: Cursor }) => ApiRequest;
}

/** The generator emits no infinite queries, so each paged list defines one from these options. */
export function createPagedQueryOptions(url: string): PagedQueryOptions {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  };
}

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
