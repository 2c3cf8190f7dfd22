import { createDryRunOptions } from './dryRun';
import {
  api,
  type EditShiftApiArg,
  type ForceClockOutApiArg,
  type ListShiftsApiArg,
  type NewShiftBody,
  type Shift,
  type ShiftPage,
} from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const {
  useListShiftPagesInfiniteQuery,
  usePreviewNewShiftQuery,
  usePreviewShiftEditQuery,
  usePreviewClockOutQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listShiftPages: build.infiniteQuery<ShiftPage, ListShiftsApiArg, Cursor>({
      ...createPagedQueryOptions('/shifts'),
      providesTags: ['Shift'],
    }),
    previewNewShift: build.query<Shift, NewShiftBody>(
      createDryRunOptions((body: NewShiftBody) => ({ url: '/shifts', method: 'POST', body })),
    ),
    previewShiftEdit: build.query<Shift, EditShiftApiArg>(
      createDryRunOptions(({ id, shiftEditBody }: EditShiftApiArg) => ({
        url: `/shifts/${id}`,
        method: 'PATCH',
        body: shiftEditBody,
      })),
    ),
    previewClockOut: build.query<Shift, ForceClockOutApiArg>(
      createDryRunOptions(({ id, forceOutBody }: ForceClockOutApiArg) => ({
        url: `/shifts/${id}/force-out`,
        method: 'POST',
        body: forceOutBody,
      })),
    ),
  }),
});
