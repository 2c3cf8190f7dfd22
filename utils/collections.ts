/** Groups `items` by key, keeping the order of both the groups and their items. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): { key: string; items: Item[] }[] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key) ?? [];
    group.push(item);
    itemsByKey.set(key, group);
  }
  return Array.from(itemsByKey, ([key, group]) => ({ key, items: group }));
}

/** For counts and minutes. Money and quantities are summed with decimal.js. */
export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the fields of `values` that are not identical to those of `initialValues`. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== initialValues[name]) changedFields[name] = values[name];
  }
  return changedFields;
}
