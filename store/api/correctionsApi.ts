import { createDryRunOptions } from './dryRun';
import {
  api,
  type CorrectionRequest,
  type CorrectionRequestBody,
  type CorrectionRequestPage,
  type ListCorrectionRequestsApiArg,
} from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListCorrectionPagesInfiniteQuery, usePreviewCorrectionRequestQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listCorrectionPages: build.infiniteQuery<
        CorrectionRequestPage,
        ListCorrectionRequestsApiArg,
        Cursor
      >({
        ...createPagedQueryOptions('/correction-requests'),
        providesTags: ['CorrectionRequest'],
      }),
      previewCorrectionRequest: build.query<CorrectionRequest, CorrectionRequestBody>(
        createDryRunOptions((body: CorrectionRequestBody) => ({
          url: '/correction-requests',
          method: 'POST',
          body,
        })),
      ),
    }),
  });
