/** Splits `items` into non-empty groups, between each two neighbors that satisfy `isBoundary`. */
export function splitAfter<Item>(
  items: readonly Item[],
  isBoundary: (item: Item, nextItem: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const [index, item] of items.entries()) {
    const previousItem = items[index - 1];
    if (previousItem === undefined || isBoundary(previousItem, item)) groups.push([]);
    groups.at(-1)?.push(item);
  }
  return groups;
}
