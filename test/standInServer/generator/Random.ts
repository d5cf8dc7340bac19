/** A seeded pseudo-random number generator (Park-Miller). */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(Math.trunc(seed)) % 2_147_483_646) + 1;
  }

  /** Returns an integer from 0 to `count - 1`. */
  nextIndex(count: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % count;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.nextIndex(items.length));
  }
}

export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}
