/** Keeps a statement far below SQLite's limit of 32,766 parameters, and a batch brief. */
const BATCH_SIZE = 100;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    batches.push(items.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
