import type { Checkpoint } from '@creator/video-editing';

/** Like `items.map`, but it passes `checkpoint` after each item. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    await checkpoint(0);
  }
  return results;
}
