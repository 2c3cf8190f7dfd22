import { api, type DeliveryPage, type ListDeliveriesApiArg } from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListDeliveryPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listDeliveryPages: build.infiniteQuery<DeliveryPage, ListDeliveriesApiArg, Cursor>({
      ...createPagedQueryOptions('/deliveries'),
      providesTags: ['Delivery'],
    }),
  }),
});
