/** Groups are in order of first occurrence. Node 20 has no `Map.groupBy`. */
export function groupByKey<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** For integers such as counts and minutes. Money uses `sumAmounts`. */
export function sumField<Field extends string>(
  items: Record<Field, number>[],
  field: Field,
): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}
