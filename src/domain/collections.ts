/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const isPresent = items.some(({ id }) => id === item.id);
  return isPresent ? items.map((other) => (other.id === item.id ? item : other)) : [...items, item];
}

/** Removes the items that match. Returns `items` itself if none does, so nothing is rewritten. */
export function removeWhere<Item>(items: Item[], isRemoved: (item: Item) => boolean): Item[] {
  const remaining = items.filter((item) => !isRemoved(item));
  return remaining.length === items.length ? items : remaining;
}
