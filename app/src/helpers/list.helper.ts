export function removeItem<Item>(
  items: readonly Item[],
  index: number,
): Item[] {
  return [...items.slice(0, index), ...items.slice(index + 1)];
}

export function insertItem<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
