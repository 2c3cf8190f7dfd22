import { api, type Store, type StorePage } from './generatedApi';
import type { Cursor } from './pagination';

const MAX_PAGE_SIZE = 200;

export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Reads every page, because pickers and the offline cache need the complete list. */
    listAllStores: build.query<Store[], void>({
      async queryFn(_argument, _queryApi, _extraOptions, sendRequest) {
        const stores: Store[] = [];
        let cursor: Cursor = null;
        do {
          const result = await sendRequest({
            url: '/stores',
            params: { cursor, limit: MAX_PAGE_SIZE },
          });
          if (result.error) return { error: result.error };
          const page = result.data as StorePage;
          stores.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: stores };
      },
      providesTags: ['Store'],
    }),
  }),
});

export const { useListAllStoresQuery } = storesApi;
