export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return items.reduce((total, item) => total + value(item), 0);
}

export function countOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.filter(test).length;
}

/** A sorted copy, lowest key first. Equal items keep their order. */
export function sortedBy<Item>(
  items: readonly Item[],
  key: (item: Item) => number | string,
): Item[] {
  return items
    .map((item) => ({ item, rank: key(item) }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ item }) => item);
}

/** The first `limit` items of a run of groups, each group with its full count. */
export function firstAcross<Item>(
  groups: readonly [heading: string, items: Item[]][],
  limit: number,
): { heading: string; items: Item[]; total: number }[] {
  let left = limit;
  return groups.flatMap(([heading, all]) => {
    const items = all.slice(0, left);
    left -= items.length;
    return items.length > 0 ? [{ heading, items, total: all.length }] : [];
  });
}

export function changedFields<Value extends object>(before: Value, after: Value): (keyof Value)[] {
  const fields = Object.keys({ ...before, ...after }) as (keyof Value)[];
  return fields.filter((field) => before[field] !== after[field]);
}

/** `before` itself when `after` holds the same, so that it is neither drawn nor saved again. */
export function unlessChanged<Value extends object>(before: Value, after: Value): Value {
  return changedFields(before, after).length > 0 ? after : before;
}
