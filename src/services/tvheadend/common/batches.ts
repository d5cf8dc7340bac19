import { MAX_CONCURRENT_REQUEST_COUNT } from '@/configs/network';
import { waitForTimeout } from '@/utils/promises';

/** Each pause can last a frame, so smaller batches would mostly add waiting time. */
const CONVERSION_BATCH_SIZE = 500;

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

/** Converts a long list in batches, between which the app can render and handle touches. */
export async function convertInBatches<Row, Item>(
  rows: Row[],
  convertRows: (rows: Row[]) => Item[],
): Promise<Item[]> {
  const results: Item[][] = [];
  for (const batch of splitIntoBatches(rows, CONVERSION_BATCH_SIZE)) {
    if (results.length > 0) {
      await waitForTimeout(0);
    }
    results.push(convertRows(batch));
  }
  return results.flat();
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
