/** Joins SQL conditions with AND, and skips falsy entries, which stand for unused filters. */
export function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}
