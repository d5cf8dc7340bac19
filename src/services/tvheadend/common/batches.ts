import { MAX_CONCURRENT_REQUEST_COUNT } from '@/configs/network';

/**
 * Concatenates the rows of one request per item. Requests run in small batches, because the time
 * that a request waits for a connection counts towards its timeout.
 */
export async function collectRows<Item, Row>(
  items: Item[],
  requestRows: (item: Item) => Promise<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const batch of splitIntoBatches(items, MAX_CONCURRENT_REQUEST_COUNT)) {
    results.push(...(await Promise.all(batch.map(requestRows))));
  }
  return results.flat();
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
