/** The part of an RTK Query result that components need. */
export interface QueryState<Data = unknown> {
  /** The data for the current arguments. It stays defined during a refetch and after a failed one. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}
