/** Joins SQL conditions with AND, and skips falsy entries, which stand for unused filters. */
export function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/** Returns `values` as the parameters `${prefix}0`, `${prefix}1` and so on. */
export function buildNumberedParameters(prefix: string, values: string[]): Record<string, string> {
  return Object.fromEntries(values.map((value, index) => [`${prefix}${index}`, value]));
}

/** Joins queries with UNION. Each keeps its own index, order and limit. */
export function joinQueries(queries: string[]): string {
  return queries.map((query) => `(${query})`).join(' UNION ');
}

/** Excludes from each condition the rows of the earlier ones, so that their totals can be added. */
export function buildDisjointConditions(conditions: (string | false)[]): string[] {
  const alternatives = conditions.filter(Boolean);
  return alternatives.map((alternative, index) =>
    joinConditions([
      alternative,
      ...alternatives.slice(0, index).map((previous) => `(${previous}) IS NOT TRUE`),
    ]),
  );
}
