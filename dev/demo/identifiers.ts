import { createHash } from 'node:crypto';

/** Derives the uuid from `name`, so that favourites and history survive a restart of the demo. */
export function deriveUuid(name: string): string {
  return createHash('md5').update(name).digest('hex');
}
