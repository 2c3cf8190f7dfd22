import type { ApiRequest } from './baseApi';

interface DryRunOptions<Argument> {
  query: (argument: Argument) => ApiRequest;
  keepUnusedDataFor: number;
}

/**
 * A dry run stores nothing, so it is a query and invalidates nothing. It provides no tag either:
 * repeated after the save, it would report an overlap with the shift that was just stored.
 */
export function createDryRunOptions<Argument>(
  buildRequest: (argument: Argument) => ApiRequest & { body: object },
): DryRunOptions<Argument> {
  return {
    query: (argument) => {
      const request = buildRequest(argument);
      return { ...request, body: { ...request.body, dryRun: true } };
    },
    keepUnusedDataFor: 0,
  };
}
