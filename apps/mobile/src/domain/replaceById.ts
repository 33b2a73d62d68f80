/** Returns a copy of `items` in which `replacement` takes the index of the item with its id. */
export function replaceById<Item extends { id: string }>(items: readonly Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}
