/** Small enough that a batch takes well under 100 ms on a phone without a JIT. */
const BATCH_SIZE = 500;

/** Receives the processed part, from 0 to 1. It is awaited, so it can yield to the event loop. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Returns a function that maps lists in batches. `totalCount` is the sum of their lengths. */
export function createBatchMapper(totalCount: number, onProgress?: ProgressListener) {
  let processedCount = 0;

  return async function mapBatches<Item, Result>(
    items: readonly Item[],
    mapBatch: (batch: Item[], startIndex: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      results.push(mapBatch(batch, startIndex));
      processedCount += batch.length;
      await onProgress?.(processedCount / totalCount);
    }
    return results;
  };
}
